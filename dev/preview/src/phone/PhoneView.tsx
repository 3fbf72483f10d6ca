import { createNavigationContainerRef } from "@react-navigation/native";
import { createFakeServices } from "@spindrift/fakes/src/createFakeServices";
import { App } from "@spindrift/mobile/src/App";
import { createId } from "@spindrift/mobile/src/adapters/createId";
import { sqliteService } from "@spindrift/mobile/src/adapters/sqlite";
import { videoPlayerService } from "@spindrift/mobile/src/adapters/videoPlayer";
import { openAccountDatabase } from "@spindrift/mobile/src/db/accountDatabase";
import { revealCards } from "@spindrift/mobile/src/features/bag";
import type { RootStackParams } from "@spindrift/mobile/src/navigation/params";
import type { ReactElement } from "react";

import { apiUrl } from "../pageOptions";
import { createBroadcastRadio } from "../watch/broadcastRadio";
import { browserDateTimePicker } from "./browserDateTimePicker";
import { browserImageCapture } from "./browserImageCapture";
import { browserStaging, createBrowserMedia } from "./browserMedia";
import { browserSocket } from "./browserSocket";
import { persistControls } from "./persistControls";
import { pollPushGateway } from "./pollPushGateway";
import { SimulatedDevice } from "./SimulatedDevice";

const { services: fakeServices, controls } = createFakeServices({
  apiUrl,
  createId,
  fetch: (request, options) => fetch(request, options),
  radio: createBroadcastRadio(),
  socket: browserSocket,
  sqlite: sqliteService,
  storage: localStorage,
});
const media = createBrowserMedia(controls.network);
const services = {
  ...fakeServices,
  dateTimePicker: browserDateTimePicker,
  imageCapture: browserImageCapture,
  media,
  staging: browserStaging,
  videoPlayer: videoPlayerService,
};
const navigation = createNavigationContainerRef<RootStackParams>();

async function runSql(userId: string, sql: string): Promise<void> {
  const database = await openAccountDatabase(sqliteService, userId);
  await database.write((transaction) => transaction.run(sql));
}

async function lockDatabase(userId: string): Promise<void> {
  const database = await openAccountDatabase(sqliteService, userId);
  void database.write(() => new Promise(() => undefined));
}

persistControls(controls);
pollPushGateway(controls);
window.spindrift = { ...controls, media, navigation, revealCards, runSql, lockDatabase };

export function PhoneView(): ReactElement {
  return (
    <SimulatedDevice>
      <App services={services} navigationRef={navigation} />
    </SimulatedDevice>
  );
}
