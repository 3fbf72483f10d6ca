import { FlashList } from "@shopify/flash-list";
import { findTrick } from "@spindrift/catalog";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, QueryPlaceholder, Screen } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { useClips } from "../queries";
import { ClipErrorBanner } from "./ClipErrorBanner";
import { ClipRowSkeleton, ClipTile, COLUMN_COUNT, TILE_GAP } from "./ClipTile";

/** FlashList's columns have no gap, so each tile is aligned within its column. */
const ALIGNMENT_BY_COLUMN = ["flex-start", "center", "flex-end"] as const;

export function ClipGalleryScreen({
  route: { params: source },
  navigation,
}: RootScreenProps<"ClipGallery">): ReactElement {
  const { t } = useTranslation("clips");
  const query = useClips(source);
  const { data: clips, error, hasNextPage, isFetching } = query;
  const name = "trickId" in source ? findTrick(source.trickId)?.name : clips?.[0]?.displayName;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching && !error) void query.fetchNextPage();
  }

  const footer = error ? (
    <ClipErrorBanner
      error={error}
      isRetrying={isFetching}
      onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
    />
  ) : (
    hasNextPage && <ClipRowSkeleton />
  );

  return (
    <Screen
      layout="fixed"
      title={name ? t("list.galleryTitle", { name }) : t("list.title")}
      onBack={navigation.goBack}
    >
      {clips?.length === 0 && (
        <EmptyState
          icon={Clapperboard}
          title={t("list.emptyTitle")}
          message={t("list.empty.other")}
        />
      )}
      {!!clips?.length && (
        <FlashList
          testID="clip-gallery"
          data={clips}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <View
              style={{
                alignItems: ALIGNMENT_BY_COLUMN[index % COLUMN_COUNT],
                paddingBottom: TILE_GAP,
              }}
            >
              <ClipTile clip={item} source={source} />
            </View>
          )}
          onEndReached={loadNextPage}
          showsVerticalScrollIndicator={false}
          ListFooterComponent={<View className="pb-4">{footer}</View>}
        />
      )}
      {!clips && (
        <QueryPlaceholder query={query}>
          <View style={{ gap: TILE_GAP }}>
            <ClipRowSkeleton />
            <ClipRowSkeleton />
            <ClipRowSkeleton />
          </View>
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
