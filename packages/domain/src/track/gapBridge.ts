import { type Fix, hasGoodAccuracy } from "./fix";
import { getDistanceM } from "./position";
import type { PositionEstimate } from "./positionFilter";
import type { SpeedEstimate } from "./speedFilter";

/**
 * Measures a loss of signal as a straight line. The line joins accurate fixes only, because a
 * receiver drifts while it loses and regains the signal.
 */
export class GapBridge {
  private anchor: Fix | null = null;
  private distanceSinceAnchorM = 0;
  private isGapOpen = false;

  /** Returns the part of the straight line that the speed estimates have not counted. */
  addFix(fix: Fix, estimate: SpeedEstimate, position: PositionEstimate | null): number {
    this.distanceSinceAnchorM += estimate.distanceM;
    this.isGapOpen ||= estimate.isAfterGap;
    if (position && position.link !== "continues") this.anchor = null;
    if (!position || !hasGoodAccuracy(fix)) return 0;

    const lineM = this.isGapOpen && this.anchor ? getDistanceM(this.anchor, fix) : 0;
    const uncountedM = Math.max(0, lineM - this.distanceSinceAnchorM);
    this.anchor = fix;
    this.distanceSinceAnchorM = 0;
    this.isGapOpen = false;
    return uncountedM;
  }
}
