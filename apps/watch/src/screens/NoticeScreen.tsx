import type { CardAward, Suggestion } from "@spindrift/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement, ReactNode } from "react";

import { Column } from "../components/Layout";
import { MiniCard } from "../components/MiniCard";
import { Pill } from "../components/Pill";
import { Prompt } from "../components/Prompt";
import { Ring } from "../components/Rim";
import { Text, Title } from "../components/Text";
import { translate } from "../i18n/i18n";
import { describeLandCount, describeSuggestionKind } from "../navigation/rideOptions";
import type { Notice } from "../navigation/screen";
import { COLORS } from "../theme/theme";
import { useNavigationState, useWatchData } from "../WatchContext";
import { ResultNotice } from "./ResultScreens";

function CardNotice({ award }: { award: CardAward }): ReactNode {
  const trick = useWatchData().findTrick(award.trickId);
  if (!trick) return null;
  const isGold = award.kind === "gold";
  const color = isGold ? COLORS.goldText : COLORS.accent;
  return (
    <>
      <Column gap={2}>
        <MiniCard sport={trick.sport} isGold={isGold} />
        <Text variant="label" color={color}>
          {translate(`card.${award.kind}`)}
        </Text>
        <Title text={trick.name} maxSize={trick.name.length > 14 ? 19 : 28} />
      </Column>
      <Ring color={color} />
    </>
  );
}

function SuggestionNotice({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const data = useWatchData();
  const { inputMode } = useNavigationState();
  return (
    <Column>
      <Text variant="label" color={COLORS.accent}>
        {describeSuggestionKind(suggestion)}
      </Text>
      <Title text={data.findTrick(suggestion.trickId)?.name ?? ""} />
      <Text variant="body">{describeLandCount(suggestion.trickId, data.getBag())}</Text>
      <Pill label={translate(inputMode === "key" ? "hint.key.pick" : "hint.rotary.suggestion")} />
    </Column>
  );
}

export function SaveFailedScreen(): ReactElement {
  return (
    <Prompt
      icon={TriangleAlert}
      color={COLORS.danger}
      title={translate("saveFailed.title")}
      body={translate("saveFailed.body")}
    />
  );
}

export function NoticeScreen({ notice }: { notice: Notice }): ReactElement {
  const data = useWatchData();
  switch (notice.type) {
    case "result":
      return <ResultNotice trickId={notice.trickId} result={notice.result} />;
    case "card":
      return <CardNotice award={notice.award} />;
    case "suggestion":
      return <SuggestionNotice suggestion={notice.suggestion} />;
    case "undone": {
      const trickName = data.findTrick(notice.trickId)?.name ?? "";
      const body = `${translate(`result.${notice.result}`)} · ${trickName}`;
      return <Prompt icon={Undo2} title={translate("undone.title")} body={body} />;
    }
    case "saveFailed":
      return <SaveFailedScreen />;
  }
}
