import { StackActions, useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { formatLocalTime, getDeviceTimeZone } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Divider, ListRow, TrickCard } from "../../../components";
import { describeSportAndBand } from "../../../i18n/details";
import type { Clip } from "../queries";

const LEADING_WIDTH = 40;

export function ClipCaption({ clip }: { clip: Clip }): ReactElement {
  const { t } = useTranslation("clips");
  const navigation = useNavigation();
  const { userId, displayName, trickId } = clip;
  const trick = findTrick(trickId);
  return (
    <View className="px-4 py-1">
      <ListRow
        leading={<Avatar name={displayName} url={clip.avatarUrl} size={LEADING_WIDTH} />}
        title={displayName}
        subtitle={formatLocalTime(clip.createdAt, getDeviceTimeZone(), "D MMMM YYYY")}
        accessibilityLabel={t("player.openProfile", { name: displayName })}
        onPress={() => navigation.dispatch(StackActions.push("Profile", { userId }))}
      />
      {trick && (
        <>
          <Divider />
          <ListRow
            leading={<TrickCard trick={trick} state="landed" width={LEADING_WIDTH} />}
            title={trick.name}
            subtitle={describeSportAndBand(trick)}
            accessibilityLabel={t("player.openTrick", { name: trick.name })}
            onPress={() => navigation.dispatch(StackActions.push("TrickDetail", { trickId }))}
          />
        </>
      )}
    </View>
  );
}
