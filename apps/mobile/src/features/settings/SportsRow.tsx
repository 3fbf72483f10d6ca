import { SPORTS, type Sport } from "@spindrift/domain";
import Wind from "lucide-react-native/icons/wind";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Dialog, ErrorText, ListRow, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import { updateProfile } from "../../repositories/profile";
import { SportTile } from "../onboarding";

const SPORT_ROWS = [SPORTS.slice(0, 2), SPORTS.slice(2)];

function SportsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const update = useLocalWrite(updateProfile);
  const [sports, setSports] = useState(useProfile().sports);

  // A new sport goes last, because the order is the rider's preference.
  function toggleSport(sport: Sport): void {
    setSports(
      sports.includes(sport) ? sports.filter((other) => other !== sport) : [...sports, sport],
    );
  }

  return (
    <Dialog
      isOpen
      title={t("sports.title")}
      onClose={onClose}
      confirm={{
        label: t("shared:action.save"),
        isBusy: update.isPending,
        isDisabled: sports.length === 0,
        onPress: () => update.mutate({ sports }, { onSuccess: onClose }),
      }}
    >
      <View className="-mx-1 gap-1">
        {SPORT_ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-1">
            {row.map((sport) => (
              <SportTile
                key={sport}
                sport={sport}
                isSelected={sports.includes(sport)}
                onPress={() => toggleSport(sport)}
              />
            ))}
          </View>
        ))}
      </View>
      {sports.length === 0 ? (
        <ErrorText message={t("sports.missing")} />
      ) : (
        <Text variant="caption" tone="muted">
          {t("sports.hint")}
        </Text>
      )}
      {update.isError && <Banner kind="error" message={t("shared:saveFailed")} />}
    </Dialog>
  );
}

export function SportsRow(): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const { sports } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Wind}
        title={t("sports.title")}
        subtitle={sports.map((sport) => t(`shared:sport.${sport}`)).join(", ")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SportsDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
