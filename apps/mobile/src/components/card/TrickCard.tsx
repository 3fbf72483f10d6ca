import type { TrickState } from "@spindrift/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { CardTrick } from "./art/poses";
import { CardArt } from "./CardArt";
import { CardFrame } from "./CardFrame";
import { CardLabel } from "./CardLabel";
import { GoldSheen } from "./GoldSheen";

/** A narrower card is a thumbnail without text. */
const MIN_LABEL_WIDTH = 68;

type CardFaceProps = {
  trick: CardTrick;
  state: TrickState;
  width: number;
  /** For the detail and reveal screens; a list keeps the sheen static. */
  hasMovingSheen?: boolean;
  /** False for a partly covered card, which would show only a fragment of its name. */
  hasLabel?: boolean;
};

const CardFace = memo(function CardFace({
  trick,
  state,
  width,
  hasMovingSheen = false,
  hasLabel = true,
}: CardFaceProps): ReactElement {
  const isGold = state === "mastered";
  return (
    <CardFrame width={width} isGold={isGold}>
      <CardArt trick={trick} state={state} />
      {isGold && <GoldSheen width={width} isMoving={hasMovingSheen} />}
      {hasLabel && width >= MIN_LABEL_WIDTH && <CardLabel trick={trick} width={width} />}
    </CardFrame>
  );
});

type TrickCardProps = CardFaceProps & { onPress?: () => void };

export function TrickCard({ onPress, ...faceProps }: TrickCardProps): ReactElement {
  const { t } = useTranslation();
  const label = `${faceProps.trick.name}, ${t(`trickState.${faceProps.state}`)}`;
  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="active:opacity-80"
      >
        <CardFace {...faceProps} />
      </Pressable>
    );
  }
  // The text beside a thumbnail already names the trick.
  if (faceProps.width < MIN_LABEL_WIDTH) return <CardFace {...faceProps} />;
  return (
    <View accessible role="img" aria-label={label}>
      <CardFace {...faceProps} />
    </View>
  );
}
