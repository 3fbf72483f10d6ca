import { GATT_UUIDS, LinkError, type Transport } from "@spindrift/watch-protocol";

import type { WatchConnectOptions, WatchLinkService } from "../services/watchLink";
import {
  decodeBase64,
  getBleManager,
  getBluetoothState,
  requestBluetoothAccess,
  scanForDevices,
} from "./bluetooth";

/** Fills one link-layer packet. Android stays at 23 unless asked; iOS negotiates by itself. */
const REQUESTED_MTU = 247;

const { service, phoneToWatch, watchToPhone } = GATT_UUIDS;

function createTransport(watchId: string, mtu: number, close: () => void): Transport {
  const manager = getBleManager();
  return {
    getMtu: () => mtu,
    close,
    listen: ({ onFrame, onClose }) => {
      function handleLoss(): void {
        for (const subscription of subscriptions.splice(0)) subscription.remove();
        onClose();
      }
      // The first access to an encrypted characteristic makes the system bond with the watch.
      const subscriptions = [
        manager.onDeviceDisconnected(watchId, handleLoss),
        manager.monitorCharacteristicForDevice(watchId, service, watchToPhone, (error, update) => {
          if (error) handleLoss();
          else onFrame(decodeBase64(update?.value ?? ""));
        }),
      ];
    },
    send: async (frame) => {
      const value = btoa(String.fromCharCode(...frame));
      await manager.writeCharacteristicWithResponseForDevice(watchId, service, phoneToWatch, value);
    },
  };
}

async function connect(watchId: string, options: WatchConnectOptions): Promise<Transport> {
  const { signal, isBackground } = options;
  const manager = getBleManager();
  let isClosed = false;
  // At most once, because a later call would end the next connection to the same watch.
  function close(): void {
    if (isClosed) return;
    isClosed = true;
    signal.removeEventListener("abort", close);
    // Cancelling rejects when the watch is already disconnected.
    manager.cancelDeviceConnection(watchId).catch(() => undefined);
  }

  if (signal.aborted) throw new LinkError(`The connection to ${watchId} was aborted.`);
  signal.addEventListener("abort", close);
  try {
    // Android caches a bonded device's services, and this one exists only while the watch app runs.
    await manager.connectToDevice(watchId, {
      autoConnect: isBackground,
      refreshGatt: "OnConnected",
    });
    await manager.discoverAllServicesAndCharacteristicsForDevice(watchId);
    // Rejects while the service is missing.
    await manager.characteristicsForDevice(watchId, service);
    const { mtu } = await manager.requestMTUForDevice(watchId, REQUESTED_MTU);
    return createTransport(watchId, mtu, close);
  } catch (cause) {
    close();
    throw new LinkError(`The connection to ${watchId} failed.`, { cause });
  }
}

export const watchLinkService: WatchLinkService = {
  requestAccess: requestBluetoothAccess,
  getState: getBluetoothState,
  scan: (onWatch, onError) => scanForDevices(service, onWatch, onError),
  connect,
};
