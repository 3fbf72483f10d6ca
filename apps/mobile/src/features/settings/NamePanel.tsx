import { DISPLAY_NAME_LIMITS, parseDisplayName } from "@spindrift/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Dialog,
  DiscardDialog,
  Hero,
  IconButton,
  Text,
  TextField,
  useIsNarrowScreen,
} from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useDialogWrite } from "../../hooks/useDialogWrite";
import { updateProfile } from "../../repositories/profile";
import { OwnAvatar } from "../profile";

function NameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const { displayName: savedName } = useProfile();
  const update = useDialogWrite(updateProfile);
  const [typedName, setTypedName] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const displayName = parseDisplayName(typedName);

  function saveName(): void {
    setHasSubmitted(true);
    if (displayName) update.mutate({ displayName }, { onSuccess: onClose });
  }

  return (
    <Dialog
      isOpen
      title={t("name.title")}
      onClose={displayName === savedName ? onClose : () => setIsConfirmingDiscard(true)}
      error={update.errorMessage}
      confirm={{ label: t("shared:action.save"), isBusy: update.isPending, onPress: saveName }}
    >
      <TextField
        label={t("name.label")}
        hint={t("name.hint")}
        error={hasSubmitted && !displayName ? t("name.invalid", DISPLAY_NAME_LIMITS) : null}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={saveName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Dialog>
  );
}

export function NamePanel(): ReactElement {
  const { t } = useTranslation("settings");
  const { displayName, email } = useProfile();
  const isNarrow = useIsNarrowScreen();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Hero shape="panel" className="flex-row items-center gap-3">
        <OwnAvatar size={isNarrow ? 44 : 56} />
        <View className="flex-1">
          <Text variant={isNarrow ? "bodyStrong" : "titleSmall"}>{displayName}</Text>
          {!!email && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {email}
            </Text>
          )}
        </View>
        <IconButton
          icon={Pencil}
          variant="overlay"
          label={t("name.edit", { name: displayName })}
          onPress={() => setIsEditing(true)}
        />
      </Hero>
      {isEditing && <NameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
