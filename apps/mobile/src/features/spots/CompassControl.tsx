import { getCompassPoint } from "@spindrift/domain";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "../../components";
import { useThemeColors } from "../../theme";

const SIZE = 228;
const OUTER_RADIUS = SIZE / 2 - 2;
const INNER_RADIUS = 46;
const TARGET_SIZE = 56;

/** A verdict accepts wind within 22.5 degrees of a direction, which is exactly one sector. */
const SECTOR_DEG = 45;
const SECTOR_DIRECTIONS = [0, 45, 90, 135, 180, 225, 270, 315];

function getPoint(direction: number, radius: number): [x: number, y: number] {
  const angle = (direction * Math.PI) / 180;
  return [SIZE / 2 + radius * Math.sin(angle), SIZE / 2 - radius * Math.cos(angle)];
}

function createSectorPath(direction: number): string {
  const [start, end] = [direction - SECTOR_DEG / 2, direction + SECTOR_DEG / 2];
  return [
    `M${getPoint(start, OUTER_RADIUS)}`,
    `A${OUTER_RADIUS},${OUTER_RADIUS} 0 0 1 ${getPoint(end, OUTER_RADIUS)}`,
    `L${getPoint(end, INNER_RADIUS)}`,
    `A${INNER_RADIUS},${INNER_RADIUS} 0 0 0 ${getPoint(start, INNER_RADIUS)}Z`,
  ].join("");
}

function getSector(direction: number): number {
  return (Math.round(direction / SECTOR_DEG) * SECTOR_DEG) % 360;
}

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
              d={createSectorPath(sector)}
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
        const [x, y] = getPoint(sector, (OUTER_RADIUS + INNER_RADIUS) / 2);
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
