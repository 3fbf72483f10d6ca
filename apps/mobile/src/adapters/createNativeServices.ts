import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "../services/services";
import { createCrashReporter } from "./crashReporter";
import { createId } from "./createId";
import { credentialStore } from "./credentials";
import { dateTimePickerService } from "./dateTimePicker";
import { hapticsService } from "./haptics";
import { heartRateService } from "./heartRate";
import { createIdentityService } from "./identity";
import { imageCaptureService } from "./imageCapture";
import { keepAwakeService } from "./keepAwake";
import { linkService } from "./links";
import { locationService } from "./location";
import { createMapService } from "./map";
import { mediaService } from "./media";
import { createNetworkService } from "./network";
import { createPushService } from "./push";
import { readSettings } from "./settings";
import { sharingService } from "./sharing";
import { socketService } from "./socket";
import { sqliteService } from "./sqlite";
import { stagingService } from "./staging";
import { subscriptionService } from "./subscription";
import { videoPlayerService } from "./videoPlayer";
import { watchLinkService } from "./watchLink";

export function createNativeServices(): Services {
  const settings = readSettings();
  return {
    apiUrl: settings.apiUrl,
    appVersion: settings.appVersion,
    clock: { getTime: () => Date.now() },
    crashReporter: createCrashReporter(settings.sentryDsn),
    createId,
    credentials: credentialStore,
    dateTimePicker: dateTimePickerService,
    haptics: hapticsService,
    heartRate: heartRateService,
    identity: createIdentityService(settings.googleClientId),
    imageCapture: imageCaptureService,
    keepAwake: keepAwakeService,
    links: linkService,
    location: locationService,
    map: createMapService(settings.mapboxToken),
    media: mediaService,
    network: createNetworkService(),
    preferences: AsyncStorage,
    push: createPushService(),
    sharing: sharingService,
    socket: socketService,
    sqlite: sqliteService,
    staging: stagingService,
    subscription: subscriptionService,
    termsUrl: settings.termsUrl,
    videoPlayer: videoPlayerService,
    watchLink: watchLinkService,
  };
}
