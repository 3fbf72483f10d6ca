import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../account/AccountContext";
import { getErrorCode } from "../../api/apiError";
import { callApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import {
  Avatar,
  Banner,
  EmptyState,
  QueryPlaceholder,
  Screen,
  Skeleton,
  SkeletonList,
} from "../../components";
import { ClipSection } from "../clips";
import { ModerationButton, useBlockRider } from "../moderation";
import { BestCards } from "./BestCards";
import { HERO_AVATAR_SIZE, ProfileHero } from "./ProfileHero";

function ProfileSkeleton(): ReactElement {
  return (
    <View className="gap-4">
      <View className="items-center gap-3">
        <Skeleton width={HERO_AVATAR_SIZE} height={HERO_AVATAR_SIZE} radius={HERO_AVATAR_SIZE} />
        <Skeleton width={180} height={32} radius={10} />
        <Skeleton height={72} />
      </View>
      <SkeletonList rowCount={2} rowHeight={130} />
    </View>
  );
}

function LoadedProfile({ profile }: { profile: Schemas["RiderProfile"] }): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const { isBlocked, toggleBlock, blockDialog } = useBlockRider();
  const { id: userId, displayName } = profile;
  const rider = { userId, displayName };
  return (
    <Screen
      title={displayName}
      onBack={navigation.goBack}
      hero={
        <ProfileHero
          {...profile}
          avatar={<Avatar name={displayName} url={profile.avatarUrl} size={HERO_AVATAR_SIZE} />}
          action={<ModerationButton targetType="user" targetId={userId} rider={rider} />}
        />
      }
    >
      <BestCards cards={profile.cards} isOwn={false} />
      {isBlocked(userId) ? (
        <Banner
          kind="info"
          icon={Ban}
          message={t("blocked", { name: displayName })}
          action={{ label: t("unblockShort"), onPress: () => toggleBlock(rider) }}
        />
      ) : (
        <ClipSection source={{ userId }} />
      )}
      {blockDialog}
    </Screen>
  );
}

export function OtherProfile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(["profile", "shared"]);
  const navigation = useNavigation();
  const { api } = useAccount();
  const query = useQuery({
    queryKey: ["rider", userId],
    queryFn: () => callApi(api.GET("/riders/{userId}", { params: { path: { userId } } })),
  });
  const isDeleted = getErrorCode(query.error) === "not_found";

  if (query.data && !isDeleted) return <LoadedProfile profile={query.data} />;
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      {isDeleted ? (
        <EmptyState
          icon={UserX}
          title={t("missingTitle")}
          message={t("missingMessage")}
          action={{ label: t("shared:action.back"), onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder query={query}>
          <ProfileSkeleton />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
