import { BAND_POINTS, type TrickState } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useThemeColors } from "../theme";
import { Badge } from "./Badge";
import type { CardTrick } from "./card/art/poses";
import { TrickCard } from "./card/TrickCard";
import { ListRow } from "./ListRow";

const STATE_ICONS = {
  locked: { icon: Lock, className: "border border-border bg-surface", color: "textMuted" },
  landed: { icon: Check, className: "bg-landed", color: "ink" },
  mastered: { icon: Star, className: "bg-gold", color: "ink" },
} as const;

export function TrickStateMark({ state }: { state: TrickState }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (state === "available") return <Badge kind="upNext" />;
  const { icon: Icon, className, color } = STATE_ICONS[state];
  return (
    <View
      role="img"
      aria-label={t(`trickState.${state}`)}
      className={`h-7 w-7 items-center justify-center rounded-full ${className}`}
    >
      <Icon size={15} strokeWidth={2.5} color={colors[color]} />
    </View>
  );
}

type TrickRowProps = {
  trick: CardTrick;
  state: TrickState;
  /** Defaults to the band and its points. */
  subtitle?: string;
  /** Defaults to the state mark, unless the row has `actions`. */
  trailing?: ReactNode;
  actions?: ReactNode;
  onPress?: () => void;
};

export function TrickRow({
  trick,
  state,
  subtitle,
  trailing,
  actions,
  onPress,
}: TrickRowProps): ReactElement {
  const { t } = useTranslation();
  const points = t("points", { count: BAND_POINTS[trick.band] });
  return (
    <ListRow
      title={trick.name}
      subtitle={subtitle ?? `${t(`band.${trick.band}`)} · ${points}`}
      leading={<TrickCard trick={trick} state={state} width={42} />}
      trailing={trailing ?? (actions ? undefined : <TrickStateMark state={state} />)}
      actions={actions}
      onPress={onPress}
    />
  );
}
