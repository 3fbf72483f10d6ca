import type { HeartRateListener, HeartRateService } from "../services/heartRate";
import {
  decodeBase64,
  getBleManager,
  getBluetoothState,
  requestBluetoothAccess,
  scanForDevices,
} from "./bluetooth";

const SERVICE_UUID = "0000180d-0000-1000-8000-00805f9b34fb";
const MEASUREMENT_UUID = "00002a37-0000-1000-8000-00805f9b34fb";
const CONNECT_TIMEOUT_MS = 15_000;

const FLAG_UINT16 = 0b001;
const FLAG_CONTACT_DETECTED = 0b010;
const FLAG_CONTACT_SUPPORTED = 0b100;

/** Returns null for a truncated measurement, and for a sensor that reports no skin contact. */
function parseMeasurement([flags = 0, low, high]: Uint8Array): number | null {
  if (low === undefined) return null;
  if (flags & FLAG_CONTACT_SUPPORTED && !(flags & FLAG_CONTACT_DETECTED)) return null;
  if (!(flags & FLAG_UINT16)) return low;
  return high === undefined ? null : low + (high << 8);
}

async function connect(
  sensorId: string,
  { onReading, onDisconnect }: HeartRateListener,
): Promise<{ disconnect: () => void }> {
  const state = await getBluetoothState();
  if (state !== "ready") throw new Error(`Cannot connect while the Bluetooth state is ${state}.`);

  const manager = getBleManager();
  // Cancelling rejects when the sensor is already disconnected.
  const cancelConnection = (): Promise<unknown> =>
    manager.cancelDeviceConnection(sensorId).catch(() => undefined);
  try {
    await manager.connectToDevice(sensorId, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(sensorId);
  } catch (error) {
    await cancelConnection();
    throw error;
  }

  let isOpen = true;
  function disconnect(): void {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    void cancelConnection();
  }
  function handleLoss(): void {
    if (!isOpen) return;
    disconnect();
    onDisconnect();
  }
  const subscriptions = [
    manager.onDeviceDisconnected(sensorId, handleLoss),
    manager.monitorCharacteristicForDevice(
      sensorId,
      SERVICE_UUID,
      MEASUREMENT_UUID,
      (error, characteristic) => {
        if (error) return handleLoss();
        const bpm = parseMeasurement(decodeBase64(characteristic?.value ?? ""));
        if (bpm !== null) onReading(bpm);
      },
    ),
  ];
  return { disconnect };
}

export const heartRateService: HeartRateService = {
  requestAccess: requestBluetoothAccess,
  scan: (onSensor, onError) => scanForDevices(SERVICE_UUID, onSensor, onError),
  connect,
};
