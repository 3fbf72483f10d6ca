import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";

import { Banner, Button, Panel, Screen, Skeleton, SwitchRow } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import type { SessionContents } from "../queries";
import { SessionGate } from "../SessionGate";
import { getSessionTitle } from "../sessionText";
import { useSpotName } from "../useSpotName";
import { STORY_SIZE, StoryImage } from "./StoryImage";
import { useStory } from "./useStory";

function ShareSession({ contents }: { contents: SessionContents }): ReactElement {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const story = useStory(contents);
  const spotName = useSpotName(contents.session.spotId);
  const [isSpotShown, setIsSpotShown] = useState(true);
  const [scale, setScale] = useState(0.7);

  function fitPreview({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / STORY_SIZE.width, layout.height / STORY_SIZE.height));
  }

  return (
    <Screen
      title={t("share.title")}
      onBack={navigation.goBack}
      footer={
        <>
          {story.hasFailed && <Banner kind="error" message={t("shareFailed")} />}
          <Button
            label={t("share.submit")}
            icon={Share}
            isBusy={story.isBusy}
            onPress={story.shareImage}
          />
        </>
      }
    >
      <View className="min-h-[280px] flex-1" onLayout={fitPreview}>
        <View className="absolute inset-0 items-center justify-center overflow-hidden">
          {/* Only the parent of the captured view is scaled and rounded. */}
          <View
            accessible
            role="img"
            aria-label={t("share.preview", { name: getSessionTitle(contents.session) })}
            className="overflow-hidden rounded-[24px]"
            style={{ transform: [{ scale }] }}
          >
            <View ref={story.viewRef} testID="story" collapsable={false} style={STORY_SIZE}>
              {story.isLoading ? (
                <Skeleton height={STORY_SIZE.height} />
              ) : (
                <StoryImage
                  key={story.mapKey}
                  contents={contents}
                  spotName={isSpotShown ? spotName : undefined}
                  map={story.map}
                  onMapReady={story.markMapReady}
                />
              )}
            </View>
          </View>
        </View>
      </View>
      {(story.hasRoute || !!spotName) && (
        <Panel padding="rows">
          {story.hasRoute && (
            <SwitchRow
              icon={MapIcon}
              title={t("share.showMap")}
              value={story.isMapShown}
              onChange={story.setIsMapShown}
            />
          )}
          {!!spotName && (
            <SwitchRow
              icon={MapPin}
              title={t("share.showSpot")}
              value={isSpotShown}
              onChange={setIsSpotShown}
            />
          )}
        </Panel>
      )}
    </Screen>
  );
}

export function ShareSessionScreen({ route }: RootScreenProps<"ShareSession">): ReactElement {
  return (
    <SessionGate sessionId={route.params.sessionId}>
      {(contents) => <ShareSession contents={contents} />}
    </SessionGate>
  );
}
