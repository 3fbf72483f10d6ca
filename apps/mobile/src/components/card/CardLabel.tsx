import { BANDS } from "@spindrift/domain";
import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { describeSportAndBand } from "../../i18n/details";
import type { CardTrick } from "./art/poses";
import { fitCardName } from "./fitCardName";

const MIN_CAPTION_WIDTH = 140;

/** The name and band marks. They scale with `width`, like the artwork, not with the text size. */
export function CardLabel({ trick, width }: { trick: CardTrick; width: number }): ReactElement {
  const scale = width / 200;
  const fontSize = fitCardName(trick.name).fontSize * scale;
  const markSize = 7 * scale;
  return (
    <View
      testID="card-label"
      className="absolute"
      style={{ left: 10 * scale, right: 6 * scale, bottom: 8 * scale }}
    >
      <Text
        allowFontScaling={false}
        className="font-title uppercase text-white"
        style={{ fontSize, lineHeight: fontSize * 1.02 }}
      >
        {trick.name}
      </Text>
      <View
        className="flex-row items-center"
        style={{
          height: 16 * scale,
          gap: 3.5 * scale,
          paddingRight: 6 * scale,
          paddingLeft: scale,
        }}
      >
        {width >= MIN_CAPTION_WIDTH && (
          <Text
            allowFontScaling={false}
            className="flex-1 font-strong uppercase text-white"
            style={{ fontSize: 12 * scale, letterSpacing: scale }}
          >
            {describeSportAndBand(trick)}
          </Text>
        )}
        {BANDS.slice(0, BANDS.indexOf(trick.band) + 1).map((band) => (
          <View
            key={band}
            className="bg-white"
            style={{ width: markSize, height: markSize, transform: [{ rotate: "45deg" }] }}
          />
        ))}
      </View>
    </View>
  );
}
