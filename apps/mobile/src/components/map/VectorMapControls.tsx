import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Text, View } from "react-native";

import type { MapPin } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";
import { MAX_CAPTION_WIDTH, type Rectangle } from "./captionLayout";
import { MapPinIcon, SELECTED_PIN_SCALE } from "./MapPinIcon";
import type { Point, Size } from "./viewport";

const TOUCH_SIZE = 44;
const ZOOM_BUTTONS_MARGIN = 12;

type PinButtonProps = { pin: MapPin; point: Point; isSelected: boolean; onPress: () => void };

export function PinButton({ pin, point, isSelected, onPress }: PinButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={pin.accessibilityLabel}
      aria-selected={isSelected}
      testID="map-pin"
      onPress={onPress}
      className="absolute h-[44px] w-[44px] items-center justify-center active:opacity-70"
      style={{ left: point.x - TOUCH_SIZE / 2, top: point.y - TOUCH_SIZE / 2 }}
    >
      <View style={{ transform: [{ scale: isSelected ? SELECTED_PIN_SCALE : 1 }] }}>
        <MapPinIcon kind={pin.kind} />
      </View>
    </Pressable>
  );
}

export function PinCaption({ text, bounds }: { text: string; bounds: Rectangle }): ReactElement {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute items-center"
      style={{
        left: bounds.x + (bounds.width - MAX_CAPTION_WIDTH) / 2,
        top: bounds.y,
        width: MAX_CAPTION_WIDTH,
      }}
    >
      <MapCaption text={text} />
    </View>
  );
}

export function MapCaption({ text }: { text: string }): ReactElement {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      className="overflow-hidden rounded-full px-2 py-0.5 font-strong text-[12px]"
      style={{ color: MAP_COLORS.outline, backgroundColor: MAP_COLORS.scrim }}
    >
      {text}
    </Text>
  );
}

/** The areas that the zoom buttons and `bottomInset` cover. */
export function listCoveredAreas({ width, height }: Size, bottomInset: number): Rectangle[] {
  const insetTop = height - bottomInset;
  const buttonsTop = insetTop - ZOOM_BUTTONS_MARGIN - TOUCH_SIZE;
  return [
    { x: ZOOM_BUTTONS_MARGIN, y: buttonsTop, width: 2 * TOUCH_SIZE, height: TOUCH_SIZE },
    { x: 0, y: insetTop, width, height: bottomInset },
  ];
}

type ZoomButtonsProps = { bottomInset: number; onZoom: (step: number) => void };

export function ZoomButtons({ bottomInset, onZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation("recording");
  const buttons = [
    { label: t("map.zoomOut"), Icon: Minus, step: -1 },
    { label: t("map.zoomIn"), Icon: Plus, step: 1 },
  ];
  return (
    <View
      className="absolute flex-row rounded-full"
      style={{
        left: ZOOM_BUTTONS_MARGIN,
        bottom: bottomInset + ZOOM_BUTTONS_MARGIN,
        backgroundColor: MAP_COLORS.scrim,
      }}
    >
      {buttons.map(({ label, Icon, step }) => (
        <Pressable
          key={step}
          role="button"
          aria-label={label}
          onPress={() => onZoom(step)}
          className="h-[44px] w-[44px] items-center justify-center active:opacity-60"
        >
          <Icon size={18} color={MAP_COLORS.outline} />
        </Pressable>
      ))}
    </View>
  );
}
