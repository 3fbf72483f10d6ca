import type { ReactElement } from "react";

import type { SectionProps } from "./Section";
import { BillingSection } from "./sections/BillingSection";
import { ClockSection } from "./sections/ClockSection";
import { HeartRateSection } from "./sections/HeartRateSection";
import { IdentitySection } from "./sections/IdentitySection";
import { LinkSection } from "./sections/LinkSection";
import { LocationSection } from "./sections/LocationSection";
import { LoginSection } from "./sections/LoginSection";
import { NetworkSection } from "./sections/NetworkSection";
import { PushSection } from "./sections/PushSection";
import { SharingSection } from "./sections/SharingSection";
import { WatchLinkSection } from "./sections/WatchLinkSection";

export function ControlPanel({ phone }: SectionProps): ReactElement {
  return (
    <aside className="workbench-panel">
      <h1>Spindrift preview</h1>
      <LoginSection />
      <IdentitySection phone={phone} />
      <NetworkSection phone={phone} />
      <WatchLinkSection phone={phone} />
      <ClockSection phone={phone} />
      <LocationSection phone={phone} />
      <HeartRateSection phone={phone} />
      <BillingSection phone={phone} />
      <PushSection phone={phone} />
      <LinkSection phone={phone} />
      <SharingSection phone={phone} />
    </aside>
  );
}
