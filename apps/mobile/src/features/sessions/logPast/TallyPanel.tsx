import { getTrick } from "@spindrift/catalog";
import type { TrickTally } from "@spindrift/domain";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, IconButton, Panel, Stepper, TrickRow } from "../../../components";

type TallyPanelProps = {
  tally: TrickTally;
  onChange: (tally: TrickTally) => void;
  onRemove: () => void;
};

export function TallyPanel({ tally, onChange, onRemove }: TallyPanelProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const trick = getTrick(tally.trickId);
  return (
    <Panel padding="rows">
      <TrickRow
        trick={trick}
        state="landed"
        actions={
          <IconButton
            icon={X}
            variant="plain"
            label={t("logPast.removeTrick", { trick: trick.name })}
            onPress={onRemove}
          />
        }
      />
      <View className="-mx-3 flex-row flex-wrap justify-around gap-y-3 pb-3 pt-1">
        {(["bailed", "landed"] as const).map((result) => (
          <View key={result} className="items-center gap-2">
            <Badge kind={result} />
            <Stepper
              label={t("logPast.count", {
                result: t(`shared:result.${result}`),
                trick: trick.name,
              })}
              value={tally[result]}
              onChange={(count) => onChange({ ...tally, [result]: count })}
            />
          </View>
        ))}
      </View>
    </Panel>
  );
}
