import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Column, Row } from "../components/Layout";
import { Choice, ChoiceDots, Prompt } from "../components/Prompt";
import { Text } from "../components/Text";
import { translate } from "../i18n/i18n";
import { COLORS } from "../theme/theme";
import { useWatchData } from "../WatchContext";
import { ListScreen } from "./ListScreen";

function BluetoothPrompt({ state }: { state: "off" | "denied" }): ReactElement {
  return (
    <Prompt
      icon={BluetoothOff}
      color={COLORS.marginal}
      title={translate(`bluetooth.${state}.title`)}
      body={translate(`bluetooth.${state}.body`)}
    />
  );
}

export function HomeScreen(): ReactElement {
  const data = useWatchData();
  const isPaired = data.getAccountId() !== undefined;
  const { peripheralState, isConnected } = data.link.getState();

  if (isPaired) {
    const linkLabel = translate(isConnected ? "pairing.phoneConnected" : "pairing.phoneAway");
    const header = (
      <Row>
        <View accessible role="img" aria-label={linkLabel}>
          <Smartphone size={13} color={isConnected ? COLORS.go : COLORS.borderStrong} />
        </View>
        <Text variant="title" style={{ fontSize: 16 }}>
          {translate("appName")}
        </Text>
      </Row>
    );
    return <ListScreen header={header} />;
  }
  if (peripheralState !== "advertising") return <BluetoothPrompt state={peripheralState} />;
  const status = (
    <Text variant="label" color={COLORS.go} style={{ marginTop: 6 }}>
      {translate("pairing.waiting")}
    </Text>
  );
  return (
    <Prompt
      icon={Smartphone}
      title={translate("appName")}
      body={translate("pairing.body")}
      footer={status}
    />
  );
}

export function PairRequestScreen(props: { riderName: string; code: string }): ReactElement {
  return (
    <>
      <Column gap={2}>
        <Text variant="label" color={COLORS.accent} style={{ maxWidth: 120 }}>
          {props.riderName}
        </Text>
        <Text variant="numberLarge" style={{ letterSpacing: 5 }}>
          {props.code}
        </Text>
        <Text variant="body" lineCount={2}>
          {translate("pairRequest.heading")}
        </Text>
        <Choice />
      </Column>
      <ChoiceDots />
    </>
  );
}

export function SyncScreen(): ReactElement {
  const data = useWatchData();
  const count = data.listPendingSessions().length;
  const { peripheralState, isConnected } = data.link.getState();

  if (peripheralState !== "advertising") return <BluetoothPrompt state={peripheralState} />;
  if (count === 0) {
    const body = translate(isConnected ? "sync.done.connected" : "sync.done.away");
    return (
      <Prompt
        icon={CircleCheck}
        color={COLORS.go}
        title={translate("sync.done.title")}
        body={body}
      />
    );
  }
  return isConnected ? (
    <Prompt
      icon={RefreshCw}
      title={translate("sync.sending.title")}
      body={translate("sync.pending", { count })}
    />
  ) : (
    <Prompt
      icon={HardDriveDownload}
      title={translate("sync.waiting.title")}
      body={translate("sync.waiting.body", { count })}
    />
  );
}
