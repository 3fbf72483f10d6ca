import { useNavigation } from "@react-navigation/native";
import Video from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, useIsNarrowScreen } from "../../../components";

type AddClipButtonProps = { trickId: string; variant: "primary" | "outline" };

export function AddClipButton({ trickId, variant }: AddClipButtonProps): ReactElement {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      label={t("add.title")}
      icon={isNarrowScreen ? undefined : Video}
      variant={variant}
      onPress={() => navigation.navigate("AddClip", { trickId })}
      className="flex-1"
    />
  );
}
