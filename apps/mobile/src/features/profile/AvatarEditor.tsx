import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ApiError } from "../../api/apiError";
import { describeError } from "../../api/describeError";
import { Banner, Button, ConfirmDialog, Dialog, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { FIXED_COLORS } from "../../theme";
import { OwnAvatar } from "./OwnAvatar";
import { HERO_AVATAR_SIZE } from "./ProfileHero";
import { useAvatarChange } from "./useAvatarChange";

export function AvatarEditor(): ReactElement {
  const { t } = useTranslation("profile");
  const { avatarUrl } = useProfile();
  const change = useAvatarChange();
  const [openDialog, setOpenDialog] = useState<"choose" | "remove" | null>(null);
  const isRequestError =
    change.error instanceof ApiError && change.error.code !== "invalid_request";
  const problem =
    change.error && (isRequestError ? describeError(change.error) : t("photo.unreadable"));

  function showDialog(name: typeof openDialog): void {
    change.reset();
    setOpenDialog(name);
  }

  function changeAvatar(action: "choose" | "remove"): void {
    change.mutate(action, { onSuccess: (isChanged) => isChanged && setOpenDialog(null) });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("photo.change")}
        onPress={() => showDialog("choose")}
        className="active:opacity-70"
      >
        <OwnAvatar size={HERO_AVATAR_SIZE} />
        <View className="absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full bg-accent">
          <Camera size={16} color={FIXED_COLORS.ink} />
        </View>
      </Pressable>
      {openDialog && (
        <Dialog
          isOpen
          title={t("photo.title")}
          onClose={() => setOpenDialog(null)}
          footer={
            <>
              <Button
                label={t("photo.choose")}
                icon={Images}
                isBusy={change.isPending}
                onPress={() => changeAvatar("choose")}
              />
              {!!avatarUrl && (
                <Button
                  label={t("photo.remove")}
                  variant="text"
                  isDisabled={change.isPending}
                  onPress={() => showDialog("remove")}
                />
              )}
            </>
          }
        >
          <View className="items-center gap-3">
            <OwnAvatar size={140} />
            <Text tone="muted" className="text-center">
              {t("photo.notice")}
            </Text>
          </View>
          {!!problem && openDialog === "choose" && <Banner kind="error" message={problem} />}
          <ConfirmDialog
            isOpen={openDialog === "remove"}
            title={t("photo.removeTitle")}
            message={t("photo.removeMessage")}
            confirmLabel={t("photo.removeConfirm")}
            onConfirm={() => changeAvatar("remove")}
            onClose={() => showDialog("choose")}
            isBusy={change.isPending}
            error={problem}
          />
        </Dialog>
      )}
    </>
  );
}
