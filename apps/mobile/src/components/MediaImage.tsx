import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../services/ServicesContext";

const FADE_DURATION_MS = 150;

type MediaImageProps = { url: string; contentFit?: "cover" | "contain" };

/** Covers its parent with the image at a signed `url`, which is relative to the API's address. */
export function MediaImage({ url, contentFit = "cover" }: MediaImageProps): ReactElement {
  const { apiUrl } = useServices();
  // The query holds the expiry and the signature. Without them, a cached image outlives its URL.
  const [cacheKey] = url.split("?");
  return (
    <Image
      source={{ uri: `${apiUrl}${url}`, cacheKey }}
      contentFit={contentFit}
      recyclingKey={cacheKey}
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
