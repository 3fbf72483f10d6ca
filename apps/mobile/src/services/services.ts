import type { CrashReporter } from "./crashReporter";
import type { CredentialStore } from "./credentials";
import type { DateTimePickerService } from "./dateTimePicker";
import type { HapticsService } from "./haptics";
import type { HeartRateService } from "./heartRate";
import type { IdentityService } from "./identity";
import type { ImageCaptureService } from "./imageCapture";
import type { KeepAwakeService } from "./keepAwake";
import type { LinkService } from "./links";
import type { LocationService } from "./location";
import type { MapService } from "./map";
import type { MediaService, StagingService, VideoPlayerService } from "./media";
import type { NetworkService } from "./network";
import type { PreferenceStore } from "./preferences";
import type { PushService } from "./push";
import type { SharingService } from "./sharing";
import type { SocketService } from "./socket";
import type { SqliteService } from "./sqlite";
import type { SubscriptionService } from "./subscription";
import type { WatchLinkService } from "./watchLink";

export type Clock = { getTime: () => number };

/** Everything the app needs from the device and from vendors. An entry point supplies it. */
export type Services = {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  /** Returns a UUIDv7. */
  createId: () => string;
  crashReporter: CrashReporter;
  credentials: CredentialStore;
  dateTimePicker: DateTimePickerService;
  haptics: HapticsService;
  heartRate: HeartRateService;
  identity: IdentityService;
  imageCapture: ImageCaptureService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  media: MediaService;
  network: NetworkService;
  preferences: PreferenceStore;
  push: PushService;
  sharing: SharingService;
  socket: SocketService;
  sqlite: SqliteService;
  staging: StagingService;
  subscription: SubscriptionService;
  /** The operator's terms of use, if the build sets them. */
  termsUrl: string | undefined;
  videoPlayer: VideoPlayerService;
  watchLink: WatchLinkService;
};
