import { type ReactElement, useEffect } from "react";

import { Face } from "./components/Face";
import { CurrentScreen } from "./screens/CurrentScreen";
import { useWatchFonts } from "./theme/useWatchFonts";
import { WatchContext } from "./WatchContext";
import type { WatchController } from "./WatchController";

export function WatchApp({ controller }: { controller: WatchController }): ReactElement {
  const areFontsReady = useWatchFonts();
  useEffect(() => controller.attach(), [controller]);
  return (
    <WatchContext value={controller}>
      <Face>{areFontsReady && <CurrentScreen />}</Face>
    </WatchContext>
  );
}
