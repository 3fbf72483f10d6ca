import type { ReactElement } from "react";

import { CardRevealHost } from "../features/bag";
import { ClipUploadHost } from "../features/clips";
import { TravelHost } from "../features/conditions";
import { CrewsHost } from "../features/crews";
import { RecordingHost } from "../features/recording";
import { ReceiptSyncHost, UpgradePromptHost } from "../features/subscription";
import { WatchLinkHost } from "../features/watch";

/** Overlays and background work that live as long as the rider is signed in. */
export function AccountHosts(): ReactElement {
  return (
    <>
      <RecordingHost />
      <TravelHost />
      <WatchLinkHost />
      <ClipUploadHost />
      <ReceiptSyncHost />
      <CrewsHost />
      <UpgradePromptHost />
      <CardRevealHost />
    </>
  );
}
