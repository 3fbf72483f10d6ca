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
import { StoryImage } from "./StoryImage";
import { getStorySize, toPoints } from "./storyLayout";
import { useStory } from "./useStory";

const MIN_PREVIEW_HEIGHT = 280;

function ShareSession({ contents }: { contents: SessionContents }): ReactElement {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const story = useStory(contents);
  const spotName = useSpotName(contents.session.spotId);
  const [isSpotShown, setIsSpotShown] = useState(true);
  const storySize = getStorySize();
  const [scale, setScale] = useState(MIN_PREVIEW_HEIGHT / storySize.height);

  function fitPreview({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / storySize.width, layout.height / storySize.height));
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
      <View className="flex-1" style={{ minHeight: MIN_PREVIEW_HEIGHT }} onLayout={fitPreview}>
        <View className="absolute inset-0 items-center justify-center overflow-hidden">
          {/* Only the parent of the captured view is scaled and rounded. */}
          <View
            accessible
            role="img"
            aria-label={t("share.preview", { name: getSessionTitle(contents.session) })}
            className="overflow-hidden"
            style={{ borderRadius: toPoints(24), transform: [{ scale }] }}
          >
            <View ref={story.viewRef} testID="story" collapsable={false} style={storySize}>
              {story.isLoading ? (
                <Skeleton height={storySize.height} />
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
