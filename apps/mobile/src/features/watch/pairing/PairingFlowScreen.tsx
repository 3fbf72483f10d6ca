import { formatSpeed } from "@spindrift/domain";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Badge, Button, EmptyState, ListRow, Panel, Screen, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import type { BluetoothDevice } from "../../../services/bluetooth";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS, useThemeColors } from "../../../theme";
import { showUpgradePrompt } from "../../subscription";
import { KeyGuide } from "./KeyGuide";
import { type PairingProblem, usePairingFlow } from "./usePairingFlow";
import { SupportedWatches, WatchHero } from "./WatchPanels";

const EXAMPLE_SPEED_KMH = 31.4;
const EXAMPLE_GAUGE = { fraction: 0.8, color: FIXED_COLORS.accent };
const BLUETOOTH_PROBLEMS: PairingProblem[] = ["poweredOff", "unauthorized", "unsupported"];

function Intro({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation("watch");
  const speed = formatSpeed(EXAMPLE_SPEED_KMH, useProfile().units);
  const face = {
    heading: t("intro.example"),
    value: speed.value,
    caption: speed.unit,
    gauge: EXAMPLE_GAUGE,
  };
  return (
    <>
      <WatchHero face={face} title={t("intro.title")} message={t("intro.message")}>
        {!isPaid && (
          <View>
            <Badge kind="member" label={t("intro.membersOnly")} />
          </View>
        )}
      </WatchHero>
      <KeyGuide />
      <SupportedWatches />
    </>
  );
}

function Progress({ label }: { label: string }): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      <ActivityIndicator color={useThemeColors().link} />
      <Text variant="label" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

type ScanProps = { watches: BluetoothDevice[]; onSelect: (watch: BluetoothDevice) => void };

function Scan({ watches, onSelect }: ScanProps): ReactElement {
  const { t } = useTranslation("watch");
  const face = { heading: t("scan.faceHeading"), value: "• • •", caption: t("scan.faceCaption") };
  const title = t(watches.length > 0 ? "scan.foundTitle" : "scan.title");
  return (
    <>
      <WatchHero face={face} title={title} message={t("scan.message")} />
      {watches.map((watch) => (
        <Panel key={watch.id} padding="rows">
          <ListRow
            icon={Watch}
            title={watch.name ?? t("unnamedWatch")}
            subtitle={t("scan.tapToPair")}
            onPress={() => onSelect(watch)}
          />
        </Panel>
      ))}
      <Progress label={t("scan.searching")} />
    </>
  );
}

function Confirmation({ code }: { code: string }): ReactElement {
  const { t } = useTranslation("watch");
  const face = {
    heading: t("confirm.faceHeading"),
    value: code,
    caption: t("confirm.faceCaption"),
  };
  return (
    <>
      <WatchHero face={face} title={t("confirm.title")} message={t("confirm.message", { code })} />
      <Progress label={t("confirm.waiting")} />
      <Text variant="caption" tone="muted" className="text-center">
        {t("confirm.systemPrompt")}
      </Text>
    </>
  );
}

function Problem({ problem }: { problem: PairingProblem }): ReactElement {
  const { t } = useTranslation("watch");
  const { openSettings } = useServices().location;
  const settingsAction = {
    label: t("openSettings"),
    onPress: openSettings,
    variant: "outline",
  } as const;
  return (
    <>
      <EmptyState
        icon={BLUETOOTH_PROBLEMS.includes(problem) ? BluetoothOff : Watch}
        title={t(`problem.${problem}.title`)}
        message={t(`problem.${problem}.message`)}
        action={problem === "unauthorized" ? settingsAction : undefined}
      />
      {problem === "noneFound" && <SupportedWatches />}
    </>
  );
}

export function PairingFlowScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation(["watch", "shared"]);
  const isPaid = useIsPaid();
  const { step, watches, startScan, selectWatch, cancel } = usePairingFlow();

  function renderFooter(): ReactElement {
    if (step.name === "scanning" || step.name === "confirming") {
      return <Button variant="outline" label={t("shared:action.cancel")} onPress={cancel} />;
    }
    if (!isPaid)
      return <Button label={t("intro.unlock")} onPress={() => showUpgradePrompt("watch")} />;
    if (step.name === "failed")
      return <Button icon={RotateCw} label={t("tryAgain")} onPress={startScan} />;
    return <Button icon={Search} label={t("intro.find")} onPress={startScan} />;
  }

  return (
    <Screen title={t("title")} onBack={onBack} footer={renderFooter()}>
      {step.name === "intro" && <Intro isPaid={isPaid} />}
      {step.name === "scanning" && <Scan watches={watches} onSelect={selectWatch} />}
      {step.name === "confirming" && <Confirmation code={step.code} />}
      {step.name === "failed" && <Problem problem={step.problem} />}
    </Screen>
  );
}
