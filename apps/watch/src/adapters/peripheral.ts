import { GATT_UUIDS, type Transport, type TransportListener } from "@spindrift/watch-protocol";
// biome-ignore lint/correctness/useReactNativePlatformComponents: the app runs only on Android.
import { AppState, PermissionsAndroid } from "react-native";

import { wearModule } from "../../modules/spindrift-wear";
import type { PeripheralListener, PeripheralService } from "../services/services";

const { BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;

type Connection = { mtu: number; listener?: TransportListener };

function start({ onStateChange, onConnection }: PeripheralListener): () => void {
  const connections = new Map<string, Connection>();

  function createTransport(address: string, connection: Connection): Transport {
    return {
      getMtu: () => connection.mtu,
      listen: (listener) => {
        connection.listener = listener;
      },
      send: (frame) => wearModule.sendFrame(address, frame),
      close: () => {
        if (connections.delete(address)) wearModule.disconnect(address);
      },
    };
  }

  // Every bonded device raises connection events, so a phone counts from its first frame.
  function receiveFrame(address: string, frame: Uint8Array, mtu: number): void {
    const connection = connections.get(address) ?? { mtu };
    connection.mtu = mtu;
    if (!connections.has(address)) {
      connections.set(address, connection);
      onConnection(createTransport(address, connection));
    }
    connection.listener?.onFrame(frame);
  }

  // The phone may be connected again already, so `close` must not disconnect its address.
  function handleDisconnect(address: string): void {
    const connection = connections.get(address);
    connections.delete(address);
    connection?.listener?.onClose();
  }

  function startServer(): void {
    wearModule.startServer(GATT_UUIDS.service, GATT_UUIDS.phoneToWatch, GATT_UUIDS.watchToPhone);
  }

  const subscriptions = [
    wearModule.addListener("onServerState", ({ state }) => onStateChange(state)),
    wearModule.addListener("onFrame", ({ address, frame, mtu }) =>
      receiveFrame(address, frame, mtu),
    ),
    wearModule.addListener("onDisconnect", ({ address }) => handleDisconnect(address)),
    // The rider can grant the permission in the system settings and come back.
    AppState.addEventListener("change", (state) => state === "active" && startServer()),
  ];
  void PermissionsAndroid.requestMultiple([BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT]).then(
    startServer,
  );

  return () => {
    for (const connection of connections.values()) connection.listener?.onClose();
    for (const subscription of subscriptions) subscription.remove();
    wearModule.stopServer();
  };
}

export const peripheralService: PeripheralService = { start };
