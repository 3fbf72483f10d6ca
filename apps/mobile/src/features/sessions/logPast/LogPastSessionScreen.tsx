import {
  formatNumber,
  formatSessionDuration,
  joinMeasurement,
  MAX_ATTEMPT_COUNT,
  MINUTE_MS,
} from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Divider,
  ListRow,
  Panel,
  Screen,
  SportTabs,
  Stepper,
  useDiscardGuard,
} from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import type { RootScreenProps } from "../../../navigation/params";
import { useServices } from "../../../services/ServicesContext";
import { SpotChips } from "../SpotChips";
import { TallyList } from "./TallyList";
import { usePastSessionForm } from "./usePastSessionForm";

const DURATION_STEP_MIN = 15;
const MAX_DURATION_MIN = 12 * 60;

export function LogPastSessionScreen({
  navigation,
}: RootScreenProps<"LogPastSession">): ReactElement {
  const { t } = useTranslation("sessions");
  const { DateTimePicker } = useServices().dateTimePicker;
  const { sports } = useProfile();
  const form = usePastSessionForm();
  const { discardDialog, allowLeaving } = useDiscardGuard(form.hasChanges);

  const pickerProps = {
    value: form.startedAt,
    timeZone: form.timeZone,
    onChange: (startedAt: number) => form.changeFields({ startedAt }),
  };

  function saveSession(): void {
    form.submitForm((sessionId) => {
      allowLeaving();
      navigation.replace("SessionReview", { sessionId });
    });
  }

  return (
    <Screen
      title={t("logPast.title")}
      onBack={navigation.goBack}
      footer={
        <>
          {form.error && (
            <Banner
              kind="error"
              message={t(`logPast.error.${form.error}`, { limit: formatNumber(MAX_ATTEMPT_COUNT) })}
            />
          )}
          <Button
            label={t("logPast.save")}
            isDisabled={form.error !== null}
            isBusy={form.isSaving}
            onPress={saveSession}
          />
        </>
      }
    >
      <SportTabs
        sports={sports}
        value={form.sport}
        onChange={(sport) => form.changeFields({ sport })}
      />
      <Panel padding="rows">
        <ListRow
          title={t("logPast.date")}
          actions={
            <DateTimePicker
              {...pickerProps}
              mode="date"
              maxValue={form.now}
              accessibilityLabel={t("logPast.date")}
            />
          }
        />
        <Divider />
        <ListRow
          title={t("logPast.startTime")}
          actions={
            <DateTimePicker
              {...pickerProps}
              mode="time"
              accessibilityLabel={t("logPast.startTime")}
            />
          }
        />
        <Divider />
        <ListRow
          title={t("logPast.howLong")}
          actions={
            <Stepper
              label={t("logPast.duration")}
              value={form.durationMin}
              valueText={joinMeasurement(formatSessionDuration(form.durationMin * MINUTE_MS))}
              min={DURATION_STEP_MIN}
              max={MAX_DURATION_MIN}
              step={DURATION_STEP_MIN}
              onChange={(durationMin) => form.changeFields({ durationMin })}
            />
          }
        />
      </Panel>
      <SpotChips spotId={form.spotId} onChange={(spotId) => form.changeFields({ spotId })} />
      <TallyList sport={form.sport} tallies={form.tallies} onChange={form.changeTallies} />
      {discardDialog}
    </Screen>
  );
}
