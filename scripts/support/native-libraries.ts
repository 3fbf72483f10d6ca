import type { Library } from "./licences";

const META_COPYRIGHT = "Copyright (c) Meta Platforms, Inc. and affiliates.";

/**
 * The main SDKs that CocoaPods and Gradle fetch, which package-lock.json does not list.
 * `readLicenceText` returns an npm package's licence without its copyright lines.
 */
export function listNativeLibraries(readLicenceText: (packageName: string) => string): Library[] {
  const mit = { licence: "MIT", text: readLicenceText("react") };
  const apache = {
    licence: "Apache-2.0",
    copyright: "",
    text: readLicenceText("@googlemaps/polyline-codec"),
  };
  return [
    { name: "firebase-messaging", ...apache },
    { name: "folly", ...apache },
    { name: "fresco", ...mit, copyright: META_COPYRIGHT },
    {
      name: "glide",
      licence: "BSD-2-Clause AND MIT AND Apache-2.0",
      copyright: "Copyright 2014 Google, Inc. All rights reserved.",
      text: "The full notices are at https://github.com/bumptech/glide/blob/master/LICENSE.",
    },
    { name: "hermes", ...mit, copyright: META_COPYRIGHT },
    {
      name: "mapbox-maps",
      licence: "Mapbox Terms of Service",
      copyright: "Copyright © 2021 - 2026 Mapbox, Inc. All rights reserved.",
      text: [
        "Licensed under the Mapbox Terms of Service, https://www.mapbox.com/legal/tos/.",
        "This software is based in part on the work of the Independent JPEG Group.",
        "The notices of its other components are at https://github.com/mapbox/mapbox-maps-ios/blob/main/LICENSE.md.",
      ].join("\n\n"),
    },
    { name: "multiplatform-ble-adapter", ...apache },
    { name: "okhttp", ...apache },
    { name: "rxandroidble", ...apache },
    { name: "sdwebimage", ...mit, copyright: "Copyright (c) 2009-2020 Olivier Poitrey" },
    { name: "sentry-cocoa", ...mit, copyright: "Copyright (c) 2015-2025 Sentry" },
    {
      name: "sentry-java",
      ...mit,
      copyright:
        "Copyright (c) 2019 Sentry\nCopyright (c) 2015 Salomon BRYS for Android ANRWatchDog",
    },
  ];
}
