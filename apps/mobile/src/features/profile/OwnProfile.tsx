import { useNavigation } from "@react-navigation/native";
import { getTrickBand } from "@spindrift/catalog";
import { computePoints } from "@spindrift/domain";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Screen } from "../../components";
import { useBag, useProfile } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import { ClipSection, UploadList } from "../clips";
import { AvatarEditor } from "./AvatarEditor";
import { BestCards } from "./BestCards";
import { ProfileHero } from "./ProfileHero";
import { ProfileLinks } from "./ProfileLinks";

export function OwnProfile(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const profile = useProfile();
  const isPaid = useIsPaid();
  const bag = useBag();
  const cards = useMemo(() => [...bag.values()], [bag]);
  return (
    <Screen
      title={profile.displayName}
      onBack={navigation.goBack}
      hero={
        <ProfileHero
          displayName={profile.displayName}
          sports={profile.sports}
          isMember={isPaid}
          points={computePoints(bag, getTrickBand)}
          cards={cards}
          avatar={<AvatarEditor />}
          action={
            <IconButton
              icon={Settings}
              variant="overlay"
              label={t("links.settings")}
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
    >
      <ProfileLinks />
      <UploadList />
      <BestCards cards={cards} isOwn />
      <ClipSection source={{ userId: profile.id }} />
    </Screen>
  );
}
