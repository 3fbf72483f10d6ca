import { isValidHeartRate } from "@spindrift/domain";
import { createStore } from "zustand/vanilla";

import type { BluetoothDevice } from "../../../services/bluetooth";
import type { Services } from "../../../services/services";

const SENSOR_KEY = "heartRateSensor";
const RETRY_DELAY_MS = 3000;

export type HeartRateState = {
  /** The paired sensor. It belongs to the phone, not to an account. */
  sensor: BluetoothDevice | null;
  isConnected: boolean;
  bpm: number | null;
};

/** Keeps the paired sensor connected while anything holds the monitor. */
export class HeartRateMonitor {
  readonly state = createStore<HeartRateState>(() => ({
    sensor: null,
    isConnected: false,
    bpm: null,
  }));
  private holderCount = 0;
  private connection: { disconnect: () => void } | null = null;
  private isConnecting = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly onReading: (bpm: number) => void,
  ) {
    this.loadSensor().catch(services.crashReporter.reportError);
  }

  /** Returns the function that releases this hold. */
  acquire(): () => void {
    this.holderCount += 1;
    void this.connectSensor();
    return () => {
      this.holderCount -= 1;
      if (this.holderCount === 0) this.disconnectSensor();
    };
  }

  /** Pairs `sensor`, or forgets the paired one for null. */
  async setSensor(sensor: BluetoothDevice | null): Promise<void> {
    await this.services.preferences.setItem(SENSOR_KEY, JSON.stringify(sensor));
    this.disconnectSensor();
    this.state.setState({ sensor });
    void this.connectSensor();
  }

  /** Does nothing unless a connection is needed and missing. Never rejects. */
  async connectSensor(): Promise<void> {
    const { sensor } = this.state.getState();
    if (!sensor || this.holderCount === 0 || this.connection || this.isConnecting) return;

    this.isConnecting = true;
    // A rejection means that the sensor is out of range or Bluetooth is off, so it is retried.
    this.connection = await this.services.heartRate
      .connect(sensor.id, {
        onReading: (bpm) => this.handleReading(bpm),
        onDisconnect: () => this.scheduleRetry(),
      })
      .catch(() => null);
    this.isConnecting = false;

    const isStillNeeded = this.holderCount > 0 && this.state.getState().sensor === sensor;
    if (this.connection && isStillNeeded) this.state.setState({ isConnected: true });
    else this.scheduleRetry();
  }

  private async loadSensor(): Promise<void> {
    const storedSensor = await this.services.preferences.getItem(SENSOR_KEY);
    if (!storedSensor) return;
    this.state.setState({ sensor: JSON.parse(storedSensor) });
    await this.connectSensor();
  }

  private handleReading(bpm: number): void {
    this.state.setState({ bpm: isValidHeartRate(bpm) ? bpm : null });
    this.onReading(bpm);
  }

  private scheduleRetry(): void {
    this.disconnectSensor();
    if (this.holderCount === 0) return;
    this.retryTimer = setTimeout(() => void this.connectSensor(), RETRY_DELAY_MS);
  }

  private disconnectSensor(): void {
    clearTimeout(this.retryTimer);
    this.connection?.disconnect();
    this.connection = null;
    this.state.setState({ isConnected: false, bpm: null });
  }
}
