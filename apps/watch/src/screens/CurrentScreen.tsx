import { formatDuration } from "@spindrift/domain";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import HeartOff from "lucide-react-native/icons/heart-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Unlink from "lucide-react-native/icons/unlink";
import type { ComponentProps, ReactElement } from "react";

import { Prompt } from "../components/Prompt";
import { Text } from "../components/Text";
import { translate } from "../i18n/i18n";
import { COLORS } from "../theme/theme";
import { useNavigationState } from "../WatchContext";
import { HomeScreen, PairRequestScreen, SyncScreen } from "./LinkScreens";
import { ListScreen } from "./ListScreen";
import { LiveScreen } from "./LiveScreen";
import { NoticeScreen, SaveFailedScreen } from "./NoticeScreen";
import { ResultChoiceScreen } from "./ResultScreens";
import { SummaryScreen } from "./SummaryScreen";
import { useLiveValues } from "./useLiveValues";

type MessageProps = Pick<ComponentProps<typeof Prompt>, "icon" | "color"> & {
  name: "unpair" | "subscription" | "resume" | "permission.location" | "permission.heartRate";
};

function Message({ name, ...props }: MessageProps): ReactElement {
  return <Prompt {...props} title={translate(`${name}.title`)} body={translate(`${name}.body`)} />;
}

function RideTime(): ReactElement {
  return <Text variant="caption">{formatDuration(useLiveValues().durationMs)}</Text>;
}

function EndScreen(): ReactElement {
  const duration = formatDuration(useLiveValues().durationMs);
  return (
    <Prompt icon={Flag} title={translate("end.title")} body={translate("end.body", { duration })} />
  );
}

export function CurrentScreen(): ReactElement {
  const { screen } = useNavigationState();
  switch (screen.name) {
    case "home":
      return <HomeScreen />;
    case "pairRequest":
      return <PairRequestScreen riderName={screen.riderName} code={screen.code} />;
    case "sync":
      return <SyncScreen />;
    case "unpair":
      return <Message name="unpair" icon={Unlink} />;
    case "subscription":
      return <Message name="subscription" icon={Crown} />;
    case "permission": {
      const icon = screen.missing === "location" ? MapPinOff : HeartOff;
      return <Message name={`permission.${screen.missing}`} icon={icon} color={COLORS.marginal} />;
    }
    case "saveFailed":
      return <SaveFailedScreen />;
    case "resume":
      return <Message name="resume" icon={RotateCcw} />;
    case "summary":
      return <SummaryScreen summary={screen.summary} />;
    case "live":
      return screen.notices[0] ? <NoticeScreen notice={screen.notices[0]} /> : <LiveScreen />;
    case "resultChoice":
      return <ResultChoiceScreen />;
    case "menu":
    case "decks":
    case "sets":
    case "tricks":
      return <ListScreen header={<RideTime />} />;
    case "end":
      return <EndScreen />;
  }
}
