import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Text, View } from "react-native";

import type { MapPin } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";
import { MapPinIcon, SELECTED_PIN_SCALE } from "./MapPinIcon";
import type { Point } from "./viewport";

const TOUCH_SIZE = 44;
const CAPTION_WIDTH = 140;

type PinButtonProps = { pin: MapPin; point: Point; isSelected: boolean; onPress: () => void };

export function PinButton({ pin, point, isSelected, onPress }: PinButtonProps): ReactElement {
  return (
    <>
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
      {pin.caption ? (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute items-center"
          style={{
            left: point.x - CAPTION_WIDTH / 2,
            top: point.y + TOUCH_SIZE / 2,
            width: CAPTION_WIDTH,
          }}
        >
          <MapCaption text={pin.caption} />
        </View>
      ) : null}
    </>
  );
}

export function MapCaption({ text }: { text: string }): ReactElement {
  return (
    <Text
      numberOfLines={1}
      className="overflow-hidden rounded-full px-2 py-0.5 font-strong text-[12px]"
      style={{ color: MAP_COLORS.outline, backgroundColor: MAP_COLORS.scrim }}
    >
      {text}
    </Text>
  );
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
      className="absolute left-3 flex-row rounded-full"
      style={{ bottom: bottomInset + 12, backgroundColor: MAP_COLORS.scrim }}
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
