import { useNavigation } from "@react-navigation/native";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  return (
    <ListRow
      icon={UserX}
      title={t("deletion.title")}
      isDestructive
      onPress={() => navigation.navigate("DeleteAccount")}
    />
  );
}
