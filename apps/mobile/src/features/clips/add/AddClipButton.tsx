import { useNavigation } from "@react-navigation/native";
import Video from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";

type AddClipButtonProps = { trickId: string; variant: "primary" | "outline" };

export function AddClipButton({ trickId, variant }: AddClipButtonProps): ReactElement {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  return (
    <Button
      label={t("add.title")}
      icon={Video}
      variant={variant}
      onPress={() => navigation.navigate("AddClip", { trickId })}
      className="flex-1"
    />
  );
}
