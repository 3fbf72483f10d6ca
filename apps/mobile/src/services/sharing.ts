export type TextFile = {
  /** A base name with its extension. `createFileName` in the domain package makes a safe one. */
  fileName: string;
  mimeType: "application/gpx+xml" | "application/json";
  content: string;
};

export type Download = Omit<TextFile, "content"> & { url: string; headers: Record<string, string> };

/**
 * Opens the system share sheet. Each promise also resolves when the rider cancels the sheet, so a
 * caller must not report that something was shared.
 */
export type SharingService = {
  shareText: (text: string) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Streams the response to a file, so it can be larger than memory. Rejects unless it is a 2xx. */
  shareDownload: (download: Download) => Promise<void>;
  /** Takes ownership of the JPEG file at `uri`, which `imageCapture.captureView` returned. */
  shareImage: (uri: string, fileName: string) => Promise<void>;
  /** Deletes picked photos and videos, and shared files, which the receiver reads after the sheet closes. */
  clearTemporaryFiles: () => Promise<void>;
};
