import { beforeEach, expect, it, jest } from "@jest/globals";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharingService } from "./sharing";

const mockFiles = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    static async downloadFileAsync(url: string, destination: Entry, options: object) {
      destination.write(JSON.stringify({ url, ...options }));
    }
    create() {}
    list() {
      return [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new Entry(uri));
    }
    write(content: string) {
      mockFiles.set(this.uri, content);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
    async move(destination: Entry) {
      if (destination.exists) throw new Error(`${destination.uri} exists`);
      destination.write(mockFiles.get(this.uri) ?? "");
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: "file:///cache" } };
});

const gpxFile = {
  fileName: "ride.gpx",
  mimeType: "application/gpx+xml",
  content: "<gpx/>",
} as const;

beforeEach(() => mockFiles.clear());

it("writes a text file and shares it with its types", async () => {
  await sharingService.shareTextFile(gpxFile);

  expect(mockFiles.get("file:///cache/temporary/ride.gpx")).toBe("<gpx/>");
  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/temporary/ride.gpx", {
    mimeType: "application/gpx+xml",
    UTI: "com.topografix.gpx",
  });
});

it("downloads with the given headers into the directory that is cleared", async () => {
  const request = { url: "https://api.test/me/export", headers: { Authorization: "Bearer t" } };

  await sharingService.shareDownload({
    ...request,
    fileName: "a.json",
    mimeType: "application/json",
  });

  expect(JSON.parse(mockFiles.get("file:///cache/temporary/a.json")!)).toEqual(request);
});

it("replaces an earlier image of the same name", async () => {
  mockFiles.set("file:///cache/temporary/ride.jpg", "old").set("file:///tmp/capture.jpg", "new");

  await sharingService.shareImage("file:///tmp/capture.jpg", "ride.jpg");

  expect([...mockFiles]).toEqual([["file:///cache/temporary/ride.jpg", "new"]]);
});

it("clears only its own files, also when there are none", async () => {
  mockFiles.set("file:///cache/clip.mp4", "clip");
  await sharingService.shareTextFile(gpxFile);

  await sharingService.clearTemporaryFiles();
  await sharingService.clearTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(["file:///cache/clip.mp4"]);
});

it("clears the output of an interrupted compression", async () => {
  mockFiles.set("file:///cache/0b9d1c2e-5f1a-4c57-9a53-2f6f0c1d7e44.mp4", "clip");

  await sharingService.clearTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual([]);
});

it("shares text as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await sharingService.shareText("Join my crew");
  expect(share).toHaveBeenCalledWith({ message: "Join my crew" });
});
