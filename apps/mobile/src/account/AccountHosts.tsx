import type { ReactElement } from "react";

import { CardRevealHost } from "../features/bag";
import { RecordingHost } from "../features/recording";
import { UpgradePromptHost } from "../features/subscription";

/** Overlays and background work that live as long as the rider is signed in. */
export function AccountHosts(): ReactElement {
  return (
    <>
      <RecordingHost />
      <UpgradePromptHost />
      <CardRevealHost />
    </>
  );
}
