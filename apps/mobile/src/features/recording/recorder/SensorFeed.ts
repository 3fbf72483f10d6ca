import { createStore } from "zustand/vanilla";

import { i18n } from "../../../i18n/i18n";
import type { LocationFix } from "../../../services/location";
import type { Services } from "../../../services/services";
import { HeartRateMonitor } from "./HeartRateMonitor";
import type { Recording } from "./Recording";

export type SensorFeedState = {
  /** The latest points could not be stored. They are kept in memory and retried. */
  hasSaveFailed: boolean;
  hasTrackingFailed: boolean;
};

/** Feeds fixes and heart rate into one recording and stores them. None of its methods rejects. */
export class SensorFeed {
  readonly state = createStore<SensorFeedState>(() => ({
    hasSaveFailed: false,
    hasTrackingFailed: false,
  }));
  readonly heartRate: HeartRateMonitor;
  private target: { recording: Recording; releaseHeartRate: () => void } | null = null;

  constructor(private readonly services: Services) {
    this.heartRate = new HeartRateMonitor(services, (bpm) => this.addHeartRate(bpm));
  }

  /** Accepts points for `recording`, also from a task that an earlier process registered. */
  attachRecording(recording: Recording): void {
    this.target ??= { recording, releaseHeartRate: this.heartRate.acquire() };
  }

  /** Does nothing without the location permission. */
  async startTracking(): Promise<void> {
    const { location, crashReporter } = this.services;
    try {
      if ((await location.getPermission()).foreground !== "granted" || !this.target) return;
      const title = i18n.t("recording:notice.title");
      await location.startTracking({ title, body: i18n.t("recording:notice.body") });
      this.state.setState({ hasTrackingFailed: false });
    } catch (error) {
      crashReporter.reportError(error);
      this.state.setState({ hasTrackingFailed: true });
    }
  }

  /** A task that fails to stop is stopped again when its next fix arrives. */
  async stopSensors(): Promise<void> {
    this.target?.releaseHeartRate();
    this.target = null;
    this.state.setState(this.state.getInitialState());
    await this.services.location.stopTracking().catch(this.services.crashReporter.reportError);
  }

  /** Stops the sensors when no recording accepts `fixes`. */
  async addFixes(fixes: readonly LocationFix[]): Promise<void> {
    const recording = this.target?.recording;
    if (!recording || recording.isExpired(this.services.clock.getTime())) return this.stopSensors();
    recording.addFixes(fixes);
    // Android pauses timers in the background, so fixes also drive the sensor's reconnection.
    void this.heartRate.connectSensor();
    await this.savePoints(recording);
  }

  private addHeartRate(bpm: number): void {
    if (!this.target) return;
    this.target.recording.addHeartRate(this.services.clock.getTime(), bpm);
    void this.savePoints(this.target.recording);
  }

  private async savePoints(recording: Recording): Promise<void> {
    try {
      await recording.savePoints();
      if (this.state.getState().hasSaveFailed) this.state.setState({ hasSaveFailed: false });
    } catch (error) {
      if (!this.state.getState().hasSaveFailed) this.services.crashReporter.reportError(error);
      this.state.setState({ hasSaveFailed: true });
    }
  }
}
