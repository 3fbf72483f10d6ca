import type { Trick, TrickSet } from "@spindrift/domain";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { CARD_ASPECT_RATIO } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";
import { useTrickStates } from "../useTrickStates";
import { computeGraphGeometry } from "./graphGeometry";
import { computeGraphLayout } from "./graphLayout";
import { MIN_CAPTION_HEIGHT, PathNode } from "./PathNode";
import { listExternalBlockers } from "./setLinks";

type SetGraphProps = {
  set: TrickSet;
  /** The trick that is scrolled into view. */
  anchorTrick: Trick;
  isAnchorHighlighted: boolean;
  goalPath: readonly Trick[];
  onOpen: (trick: Trick) => void;
  onFocus: (trick: Trick) => void;
  /** Scrolls with the graph, below it. */
  children: ReactNode;
};

export function SetGraph({
  set,
  anchorTrick,
  isAnchorHighlighted,
  goalPath,
  onOpen,
  onFocus,
  children,
}: SetGraphProps): ReactElement {
  const bag = useBag();
  const getState = useTrickStates();
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const [captionHeightsByTrickId, setCaptionHeightsByTrickId] = useState<Record<string, number>>(
    {},
  );
  const scrollRef = useRef<ScrollView>(null);
  const layout = useMemo(() => computeGraphLayout(set.tricks), [set]);
  const geometry = computeGraphGeometry({
    layout,
    width,
    cardAspectRatio: CARD_ASPECT_RATIO,
    getCaptionHeight: ({ trick }) =>
      listExternalBlockers(trick, bag).length > 0
        ? (captionHeightsByTrickId[trick.id] ?? MIN_CAPTION_HEIGHT)
        : 0,
  });

  const anchorRow = layout.nodes.find((node) => node.trick === anchorTrick)?.row ?? 0;
  const scrollY = viewportHeight === null ? null : geometry.getScrollY(anchorRow, viewportHeight);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new anchor in the same row scrolls too.
  useEffect(() => {
    if (scrollY !== null) scrollRef.current?.scrollTo({ y: scrollY, animated: false });
  }, [scrollY, anchorTrick]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      className="flex-1"
    >
      <View style={{ height: geometry.height }}>
        <Svg aria-hidden width={width} height={geometry.height} style={StyleSheet.absoluteFill}>
          {layout.edges.map((edge) => {
            const isSourceLanded = bag.has(edge.source.trick.id);
            return (
              <Path
                key={`${edge.source.trick.id} ${edge.target.trick.id}`}
                d={geometry.getEdgePath(edge)}
                fill="none"
                stroke={isSourceLanded ? colors.progress : colors.borderStrong}
                strokeWidth={isSourceLanded ? 3 : 1.75}
                strokeDasharray={isSourceLanded ? undefined : [3, 6]}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
        {layout.nodes.map(({ trick, row, column }) => (
          <View
            key={trick.id}
            className="absolute"
            style={{
              top: geometry.getRowTop(row),
              left: geometry.getCentreX(column) - geometry.columnWidth / 2,
              width: geometry.columnWidth,
            }}
          >
            <PathNode
              trick={trick}
              state={getState(trick)}
              cardWidth={geometry.cardWidth}
              isFocused={isAnchorHighlighted && trick === anchorTrick}
              isOnGoalPath={goalPath.includes(trick)}
              blockers={listExternalBlockers(trick, bag)}
              onOpen={onOpen}
              onFocus={onFocus}
              onCaptionLayout={(height) =>
                setCaptionHeightsByTrickId((heights) => ({ ...heights, [trick.id]: height }))
              }
            />
          </View>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}
