import type { NetworkService } from "@spindrift/mobile/src/services/network";
import type { Services } from "@spindrift/mobile/src/services/services";
import type { SocketService } from "@spindrift/mobile/src/services/socket";
import type { SqliteService } from "@spindrift/mobile/src/services/sqlite";

import { createFakeClock, type FakeClock } from "./clock";
import { createFakeCrashReporter, type FakeCrashReporter } from "./crashReporter";
import { createFakeCredentialStore } from "./credentials";
import { fakeDateTimePicker } from "./dateTimePicker";
import { createFakeHaptics, type FakeHaptics } from "./haptics";
import { createFakeHeartRate, type FakeHeartRate } from "./heartRate";
import { createFakeIdentity, type FakeIdentity } from "./identity";
import { fakeImageCapture } from "./imageCapture";
import { createFakeKeepAwake, type FakeKeepAwake } from "./keepAwake";
import { createFakeLinks, type FakeLinks } from "./links";
import { createFakeLocation, type FakeLocation } from "./location";
import { createFakeMap, type FakeMap } from "./map";
import {
  createFakeMedia,
  createFakeStaging,
  type FakeMedia,
  type FakeStaging,
  fakeVideoPlayer,
} from "./media";
import { createFakeNetwork, type FakeNetwork } from "./network";
import { createFakePreferenceStore } from "./preferences";
import { createFakePush, type FakePush } from "./push";
import { createFakeSharing, type FakeSharing } from "./sharing";
import { createFakeSocket } from "./socket";
import type { KeyValueStorage } from "./storage";
import { createFakeSubscription, type FakeSubscription } from "./subscription";
import type { Radio } from "./watch/radio";
import { createFakeWatchLink, type FakeWatchLink } from "./watch/watchLink";

/** What differs between the browser preview and Jest. */
export type FakeServicesOptions = {
  apiUrl: string;
  createId: () => string;
  fetch: NetworkService["fetch"];
  radio: Radio;
  socket: SocketService;
  sqlite: SqliteService;
  storage: KeyValueStorage;
};

/** The stand-ins that tests and the control panel drive or inspect. */
export type FakeControls = {
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  heartRate: FakeHeartRate;
  identity: FakeIdentity;
  keepAwake: FakeKeepAwake;
  links: FakeLinks;
  location: FakeLocation;
  map: FakeMap;
  media: FakeMedia;
  network: FakeNetwork;
  push: FakePush;
  sharing: FakeSharing;
  staging: FakeStaging;
  subscription: FakeSubscription;
  watchLink: FakeWatchLink;
};

export function createFakeServices(options: FakeServicesOptions): {
  services: Services;
  controls: FakeControls;
} {
  const clock = createFakeClock();
  const location = createFakeLocation(clock, options.storage);
  const network = createFakeNetwork(options.fetch);

  const controls: FakeControls = {
    clock,
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    heartRate: createFakeHeartRate(clock, location),
    identity: createFakeIdentity({ apiUrl: options.apiUrl, network }),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    location,
    map: createFakeMap(network),
    media: createFakeMedia(network, async (uri) => JSON.stringify(uri)),
    network,
    push: createFakePush(options.storage, options.createId),
    sharing: createFakeSharing(network),
    staging: createFakeStaging(options.storage),
    subscription: createFakeSubscription(clock, options.createId),
    watchLink: createFakeWatchLink(options.radio, options.createId),
  };

  const services: Services = {
    ...controls,
    apiUrl: options.apiUrl,
    appVersion: "1.0.0",
    createId: options.createId,
    credentials: createFakeCredentialStore(options.storage),
    dateTimePicker: fakeDateTimePicker,
    imageCapture: fakeImageCapture,
    preferences: createFakePreferenceStore(options.storage),
    socket: createFakeSocket(network, options.socket),
    sqlite: options.sqlite,
    termsUrl: "https://example.com/terms",
    videoPlayer: fakeVideoPlayer,
  };

  return { services, controls };
}
