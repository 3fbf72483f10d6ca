import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { SharingService } from "../services/sharing";

const UNIFORM_TYPE_IDENTIFIERS = {
  "application/gpx+xml": "com.topografix.gpx",
  "application/json": "public.json",
  "image/jpeg": "public.jpeg",
} as const;

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function prepareOutputFile(fileName: string): File {
  const directory = getOutputDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const sharingService: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareTextFile: async ({ fileName, mimeType, content }) => {
    const file = prepareOutputFile(fileName);
    file.write(content);
    await shareFile(file, mimeType);
  },
  shareDownload: async ({ url, headers, fileName, mimeType }) => {
    const file = prepareOutputFile(fileName);
    await File.downloadFileAsync(url, file, { headers });
    await shareFile(file, mimeType);
  },
  shareImage: async (uri, fileName) => {
    const file = prepareOutputFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, "image/jpeg");
  },
  clearTemporaryFiles: async () => {
    const directory = getOutputDirectory();
    if (directory.exists) directory.delete();
  },
};
