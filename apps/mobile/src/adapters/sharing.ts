import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { SharingService } from "../services/sharing";
import { clearTemporaryFiles, prepareTemporaryFile } from "./temporaryFiles";

const UNIFORM_TYPE_IDENTIFIERS = {
  "application/gpx+xml": "com.topografix.gpx",
  "application/json": "public.json",
  "image/jpeg": "public.jpeg",
} as const;

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const sharingService: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareTextFile: async ({ fileName, mimeType, content }) => {
    const file = prepareTemporaryFile(fileName);
    file.write(content);
    await shareFile(file, mimeType);
  },
  shareDownload: async ({ url, headers, fileName, mimeType }) => {
    const file = prepareTemporaryFile(fileName);
    await File.downloadFileAsync(url, file, { headers });
    await shareFile(file, mimeType);
  },
  shareImage: async (uri, fileName) => {
    const file = prepareTemporaryFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, "image/jpeg");
  },
  clearTemporaryFiles,
};
