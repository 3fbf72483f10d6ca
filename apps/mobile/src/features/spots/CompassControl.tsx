import { getCompassPoint } from "@spindrift/domain";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "../../components";
import { useThemeColors } from "../../theme";
import {
  type CompassRing,
  createSectorPath,
  getRingPoint,
  getSector,
  SECTOR_DIRECTIONS,
} from "./compassGeometry";

const SIZE = 228;
const RING: CompassRing = { size: SIZE, outerRadius: SIZE / 2 - 2, innerRadius: 46 };
const TARGET_SIZE = 56;

type CompassControlProps = { directions: number[]; onChange: (directions: number[]) => void };

/** Selects the directions that the wind may come from. */
export function CompassControl({ directions, onChange }: CompassControlProps): ReactElement {
  const { t } = useTranslation("spots");
  const colors = useThemeColors();
  const selectedSectors = new Set(directions.map(getSector));

  function toggleSector(sector: number): void {
    onChange(
      selectedSectors.has(sector)
        ? directions.filter((direction) => getSector(direction) !== sector)
        : [...directions, sector].sort((first, second) => first - second),
    );
  }

  return (
    <View className="items-center justify-center self-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          {SECTOR_DIRECTIONS.map((sector) => (
            <Path
              key={sector}
              d={createSectorPath(RING, sector)}
              fill={selectedSectors.has(sector) ? colors.primary : colors.text}
              fillOpacity={selectedSectors.has(sector) ? 1 : 0.08}
              stroke={colors.surface}
              strokeWidth={4}
            />
          ))}
        </Svg>
      </View>
      <Wind size={28} color={colors.link} />
      {SECTOR_DIRECTIONS.map((sector) => {
        const [x, y] = getRingPoint(RING, sector, (RING.outerRadius + RING.innerRadius) / 2);
        const isSelected = selectedSectors.has(sector);
        return (
          <Pressable
            key={sector}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t("range.direction", { direction: getCompassPoint(sector) })}
            onPress={() => toggleSector(sector)}
            className="absolute items-center justify-center active:opacity-50"
            style={{
              left: x - TARGET_SIZE / 2,
              top: y - TARGET_SIZE / 2,
              width: TARGET_SIZE,
              height: TARGET_SIZE,
            }}
          >
            <Text variant="numberSmall" tone={isSelected ? "onPrimary" : "muted"}>
              {getCompassPoint(sector)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
