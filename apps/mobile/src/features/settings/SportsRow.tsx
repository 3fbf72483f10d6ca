import Wind from "lucide-react-native/icons/wind";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, ErrorText, ListRow, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useDialogWrite } from "../../hooks/useDialogWrite";
import { updateProfile } from "../../repositories/profile";
import { SportPicker } from "../onboarding";

function SportsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const update = useDialogWrite(updateProfile);
  const [sports, setSports] = useState(useProfile().sports);

  // A new sport goes last, because the order is the rider's preference.
  return (
    <Dialog
      isOpen
      title={t("sports.title")}
      onClose={onClose}
      error={update.errorMessage}
      confirm={{
        label: t("shared:action.save"),
        isBusy: update.isPending,
        isDisabled: sports.length === 0,
        onPress: () => update.mutate({ sports }, { onSuccess: onClose }),
      }}
    >
      <SportPicker sports={sports} onChange={setSports} />
      {sports.length === 0 ? (
        <ErrorText message={t("sports.missing")} />
      ) : (
        <Text variant="caption" tone="muted">
          {t("sports.hint")}
        </Text>
      )}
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
