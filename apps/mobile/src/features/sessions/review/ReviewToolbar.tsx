import { useNavigation } from "@react-navigation/native";
import type { Attempt, Session } from "@spindrift/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../../../components";
import type { LoadedTrack } from "../useSessionTrack";
import { SessionMenu } from "./SessionMenu";

type ReviewToolbarProps = {
  session: Session;
  attempts: readonly Attempt[];
  track: LoadedTrack | undefined;
};

/** Floats over the map, and leaves the space between its buttons to the map's gestures. */
export function ReviewToolbar(props: ReviewToolbarProps): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + 8;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <View className="absolute left-4" style={{ top }}>
        <IconButton
          icon={ChevronLeft}
          label={t("shared:action.back")}
          onPress={navigation.goBack}
        />
      </View>
      <View className="absolute right-4 flex-row gap-2" style={{ top }}>
        <IconButton
          icon={Share}
          label={t("review.share")}
          onPress={() => navigation.navigate("ShareSession", { sessionId: props.session.id })}
        />
        <IconButton icon={Ellipsis} label={t("review.more")} onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && <SessionMenu {...props} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
