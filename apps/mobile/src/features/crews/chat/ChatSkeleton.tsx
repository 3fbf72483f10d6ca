import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "../../../components";

const BUBBLES = [
  { width: "62%", isOwn: false },
  { width: "44%", isOwn: false },
  { width: "58%", isOwn: true },
  { width: "70%", isOwn: false },
  { width: "36%", isOwn: true },
] as const;

export function ChatSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className="grow justify-end gap-4 pb-3"
    >
      {BUBBLES.map(({ width, isOwn }) => (
        <View key={width} className={`flex-row items-end gap-2 ${isOwn ? "justify-end" : ""}`}>
          {!isOwn && <Skeleton width={36} height={36} />}
          <Skeleton width={width} height={44} />
        </View>
      ))}
    </View>
  );
}
