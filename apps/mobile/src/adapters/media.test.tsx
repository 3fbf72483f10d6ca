import { beforeEach, expect, it, jest } from "@jest/globals";
import { render } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Video } from "react-native-compressor";

import { mediaService } from "./media";
import { stagingService } from "./staging";
import { videoPlayerService } from "./videoPlayer";

const mockSizes = new Map<string, number>();
const mockUpload = jest.fn(
  async (_url: string, _options: { onProgress: (data: object) => void }) => ({
    status: 413,
    body: "{}",
  }),
);
const mockCrop = jest.fn();
const mockPlayer = {
  loop: false,
  status: "readyToPlay",
  play: jest.fn(),
  addListener: jest.fn((_name: string, _listener: (event: object) => void) => ({ remove() {} })),
};

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));
jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
jest.mock("expo-video", () => ({
  VideoView: () => null,
  useVideoPlayer: (_uri: string, setUp: (player: object) => void) => {
    setUp(mockPlayer);
    return mockPlayer;
  },
}));
jest.mock("expo-image-manipulator", () => {
  const context = {
    crop: (rectangle: object) => {
      mockCrop(rectangle);
      return context;
    },
    resize: () => context,
    renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///cache/avatar.jpg" }) }),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: "jpeg" } };
});
jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    upload = mockUpload;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    get name() {
      return this.uri.split("/").at(-1);
    }
    get size() {
      return mockSizes.get(this.uri) ?? 0;
    }
    get exists() {
      return mockSizes.has(this.uri) || this.list().length > 0;
    }
    list() {
      return [...mockSizes.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new Entry(uri));
    }
    create() {}
    delete() {
      mockSizes.delete(this.uri);
    }
    async move(destination: Entry) {
      mockSizes.set(destination.uri, this.size);
      this.delete();
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { cache: new Entry("file:///cache"), document: new Entry("file:///documents") },
  };
});

function pickAsset(asset: object | null) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: !asset, assets: asset && [asset] } as never);
}

beforeEach(() => mockSizes.clear());

it("returns a picked video's duration in milliseconds", async () => {
  pickAsset({ uri: "file:///cache/ride.mov", duration: 45_000 });
  expect(await mediaService.pickVideo()).toEqual({
    uri: "file:///cache/temporary/ride.mov",
    durationMs: 45_000,
  });
});

it("returns null when the picker is cancelled", async () => {
  pickAsset(null);
  expect([await mediaService.pickVideo(), await mediaService.pickAvatar(512)]).toEqual([
    null,
    null,
  ]);
});

it("crops an avatar to its centre square", async () => {
  pickAsset({ uri: "file:///cache/photo.heic", width: 1200, height: 800 });

  await mediaService.pickAvatar(512);

  expect(mockCrop).toHaveBeenCalledWith({ originX: 200, originY: 0, width: 800, height: 800 });
});

it("keeps a picked photo and its avatar in the directory that a sign-out clears", async () => {
  mockSizes.set("file:///cache/photo.heic", 1).set("file:///cache/avatar.jpg", 1);
  pickAsset({ uri: "file:///cache/photo.heic", width: 800, height: 800 });

  await mediaService.pickAvatar(512);

  expect([...mockSizes.keys()]).toEqual([
    "file:///cache/temporary/photo.heic",
    "file:///cache/temporary/avatar.jpg",
  ]);
});

it("compresses at the given bit rate", async () => {
  jest.mocked(Video.compress).mockResolvedValue("file:///cache/small.mp4");

  await mediaService.compressVideo("file:///ride.mov", 5_000_000, {});

  expect(jest.mocked(Video.compress).mock.lastCall?.[1]).toMatchObject({
    compressionMethod: "manual",
    bitrate: 5_000_000,
  });
});

it("measures the compressed file", async () => {
  mockSizes.set("file:///cache/small.mp4", 1234);
  jest.mocked(Video.compress).mockResolvedValue("file:///cache/small.mp4");

  const output = await mediaService.compressVideo("file:///ride.mov", 5_000_000, {});

  expect(output).toEqual({ uri: "file:///cache/small.mp4", sizeBytes: 1234 });
});

/** Aborts a compression whose native promise never settles. */
function abortCompression() {
  const controller = new AbortController();
  jest.mocked(Video.compress).mockImplementation((_uri, options) => {
    options?.getCancellationId?.("job");
    return new Promise(() => {});
  });
  const compression = mediaService.compressVideo("file:///ride.mov", 1, {
    signal: controller.signal,
  });
  controller.abort();
  return compression;
}

it("cancels the native compression on abort", async () => {
  await Promise.allSettled([abortCompression()]);

  expect(Video.cancelCompression).toHaveBeenCalledWith("job");
});

it("rejects on abort although the compressor does not", async () => {
  await expect(abortCompression()).rejects.toThrow("aborted");
});

function uploadFile(onProgress = jest.fn()) {
  return mediaService.uploadFile(
    "file:///a.mp4",
    { url: "https://api.test/a", headers: {}, sessionType: "foreground" },
    { onProgress },
  );
}

it("uploads with PUT", async () => {
  await uploadFile();

  expect(mockUpload).toHaveBeenCalledWith(
    "https://api.test/a",
    expect.objectContaining({ httpMethod: "PUT", sessionType: "foreground" }),
  );
});

it("reports upload progress as a fraction", async () => {
  const onProgress = jest.fn();
  await uploadFile(onProgress);

  mockUpload.mock.lastCall?.[1].onProgress({ bytesSent: 1, totalBytes: 4 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it("resolves an upload that gets an error status", async () => {
  expect((await uploadFile()).status).toBe(413);
});

it("never deletes a staged file as a temporary one", async () => {
  mockSizes.set("file:///documents/staged/maya/a.mov", 1).set("file:///cache/b.mp4", 1);

  for (const uri of [...mockSizes.keys()]) await mediaService.deleteTemporaryFile(uri);

  expect([...mockSizes.keys()]).toEqual(["file:///documents/staged/maya/a.mov"]);
});

it("deletes only one account's staged files that are not kept", async () => {
  for (const [userId, fileName] of [
    ["maya", "kept.mp4"],
    ["maya", "old.mp4"],
    ["sam", "other.mp4"],
  ] as const) {
    mockSizes.set("file:///cache/picked.mp4", 1);
    await stagingService.stageFile(userId, fileName, "file:///cache/picked.mp4");
  }

  await stagingService.deleteFilesExcept("maya", ["kept.mp4"]);

  expect([...mockSizes.keys()]).toEqual([
    "file:///documents/staged/maya/kept.mp4",
    "file:///documents/staged/sam/other.mp4",
  ]);
  expect(await stagingService.findUri("maya", "old.mp4")).toBeNull();
});

it("deletes a rider's staging directory with its last file", async () => {
  mockSizes.set("file:///documents/staged/maya", 0).set("file:///documents/staged/maya/old.mp4", 1);

  await stagingService.deleteFilesExcept("maya", []);

  expect([...mockSizes.keys()]).toEqual([]);
});

function renderPlayer(onStatusChange = jest.fn()) {
  const { VideoPlayer } = videoPlayerService;
  render(
    <VideoPlayer
      accessibilityLabel="Clip"
      uri="https://api.test/clip"
      onStatusChange={onStatusChange}
    />,
  );
}

it("plays in a loop", () => {
  renderPlayer();

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalled();
});

it("reports a playback error", () => {
  const onStatusChange = jest.fn();
  renderPlayer(onStatusChange);

  mockPlayer.addListener.mock.lastCall?.[1]({ status: "error" });

  expect(onStatusChange).toHaveBeenCalledWith("failed");
});

it("reports a status that the player reached before it was observed", () => {
  const { VideoPlayer } = videoPlayerService;
  const onStatusChange = jest.fn();

  render(
    <VideoPlayer accessibilityLabel="Clip" uri="file:///clip" onStatusChange={onStatusChange} />,
  );

  expect(onStatusChange).toHaveBeenCalledWith("ready");
});
