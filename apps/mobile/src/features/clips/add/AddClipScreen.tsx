import { getTrick } from "@spindrift/catalog";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Globe from "lucide-react-native/icons/globe";
import Images from "lucide-react-native/icons/images";
import Sparkles from "lucide-react-native/icons/sparkles";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, EmptyState, ListRow, Screen, TrickCard } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import type { RootScreenProps } from "../../../navigation/params";
import { DraftPlaceholder, DraftPreview } from "./DraftPreview";
import { useAddClip } from "./useAddClip";

export function AddClipScreen({ route, navigation }: RootScreenProps<"AddClip">): ReactElement {
  const { t } = useTranslation("clips");
  const isOffline = useIsOffline();
  const trick = getTrick(route.params.trickId);
  const { draft, problem, freeUsage, isAtLimit, isPicking, isPosting, pickVideo, postClip } =
    useAddClip(trick.id);

  if (freeUsage && isAtLimit)
    return (
      <Screen title={t("add.title")} onBack={navigation.goBack}>
        <EmptyState
          icon={Clapperboard}
          title={t("add.limitTitle")}
          message={t("add.limitMessage", { ...freeUsage })}
          action={{
            label: t("add.seeOffers"),
            icon: Sparkles,
            onPress: () => navigation.navigate("Subscription"),
          }}
        />
      </Screen>
    );

  const footer = draft ? (
    <View className="flex-row gap-2">
      <Button
        label={t("add.change")}
        variant="outline"
        isBusy={isPicking}
        isDisabled={isPosting}
        onPress={pickVideo}
        className="flex-1"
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
    <Screen title={t("add.title")} onBack={navigation.goBack} footer={footer}>
      <ListRow
        leading={<TrickCard trick={trick} state="landed" width={40} />}
        title={trick.name}
        subtitle={freeUsage && t("add.usage", { ...freeUsage })}
      />
      {!!problem && <Banner kind="error" message={problem} />}
      {isOffline && <Banner kind="offline" message={t("add.offline")} />}
      {draft ? (
        <DraftPreview draft={draft} />
      ) : (
        <DraftPlaceholder isDisabled={isPicking} onPress={pickVideo} />
      )}
      <Banner kind="info" icon={Globe} message={t("add.publicNotice")} />
    </Screen>
  );
}
