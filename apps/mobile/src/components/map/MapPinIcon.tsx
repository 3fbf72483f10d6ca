import Check from "lucide-react-native/icons/check";
import Wind from "lucide-react-native/icons/wind";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { MapPinKind } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";

export const SELECTED_PIN_SCALE = 1.4;

const ICONS = { landed: Check, bailed: X, spot: Wind };

export function MapPinIcon({ kind }: { kind: MapPinKind }): ReactElement {
  const Icon = ICONS[kind];
  return (
    <View
      collapsable={false}
      className="h-[28px] w-[28px] items-center justify-center rounded-full border-2"
      style={{ backgroundColor: MAP_COLORS.pins[kind], borderColor: MAP_COLORS.outline }}
    >
      <Icon size={15} strokeWidth={3} color={MAP_COLORS.ink} />
    </View>
  );
}
