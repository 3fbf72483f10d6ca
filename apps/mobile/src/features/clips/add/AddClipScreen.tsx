import { StackActions } from "@react-navigation/native";
import { getTrick } from "@spindrift/catalog";
import Globe from "lucide-react-native/icons/globe";
import Images from "lucide-react-native/icons/images";
import Sparkles from "lucide-react-native/icons/sparkles";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { Banner, Button, EmptyState, Screen, Text, TrickCard } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import type { RootScreenProps } from "../../../navigation/params";
import { useThemeColors } from "../../../theme";
import { ClipSlots } from "./ClipSlots";
import { useAddClip } from "./useAddClip";
import { DraftViewfinder, EmptyViewfinder } from "./Viewfinder";

function PublicNotice(): ReactElement {
  const { t } = useTranslation("clips");
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      <Globe size={18} color={colors.link} />
      <Text variant="caption" className="flex-1">
        {t("add.publicNotice")}
      </Text>
    </View>
  );
}

export function AddClipScreen({ route, navigation }: RootScreenProps<"AddClip">): ReactElement {
  const { t } = useTranslation("clips");
  const { userId } = useAccount();
  const isOffline = useIsOffline();
  const trick = getTrick(route.params.trickId);
  const { draft, problem, freeUsage, isAtLimit, isPicking, isPosting, pickVideo, postClip } =
    useAddClip(trick.id);

  if (freeUsage && isAtLimit)
    return (
      <Screen title={t("add.title")} onBack={navigation.goBack}>
        <View className="grow justify-center">
          <View>
            <EmptyState
              artwork={
                <View className="w-[256px] items-center gap-3">
                  <TrickCard trick={trick} state="landed" width={104} />
                  <ClipSlots usage={freeUsage} />
                </View>
              }
              title={t("add.limitTitle")}
              message={t("add.limitMessage", { ...freeUsage })}
              action={{
                label: t("add.seeOffers"),
                icon: Sparkles,
                onPress: () => navigation.navigate("Subscription"),
              }}
            />
          </View>
          <Button
            variant="text"
            label={t("add.manageClips")}
            onPress={() => navigation.dispatch(StackActions.replace("ClipGallery", { userId }))}
            className="-mt-4 self-center"
          />
        </View>
      </Screen>
    );

  const buttons = draft ? (
    <View className="flex-row gap-2">
      <Button
        label={t("add.change")}
        accessibilityLabel={t("add.changeLabel")}
        variant="outline"
        isBusy={isPicking}
        isDisabled={isPosting}
        onPress={pickVideo}
      />
      <Button
        label={t("add.post")}
        icon={Upload}
        isBusy={isPosting}
        isDisabled={isPicking}
        onPress={postClip}
        className="flex-1"
      />
    </View>
  ) : (
    <Button label={t("add.choose")} icon={Images} isBusy={isPicking} onPress={pickVideo} />
  );

  return (
    <Screen
      title={t("add.title")}
      onBack={navigation.goBack}
      footer={
        <>
          <PublicNotice />
          {buttons}
        </>
      }
    >
      {!!problem && <Banner kind="error" message={problem} />}
      {isOffline && <Banner kind="offline" message={t("add.offline")} />}
      {draft ? (
        <DraftViewfinder trick={trick} draft={draft} />
      ) : (
        <EmptyViewfinder trick={trick} isDisabled={isPicking} onPress={pickVideo} />
      )}
      {freeUsage && <ClipSlots usage={freeUsage} />}
    </Screen>
  );
}
