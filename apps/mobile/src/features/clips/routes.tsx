import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { AddClipScreen } from "./add/AddClipScreen";
import { ClipGalleryScreen } from "./list/ClipGalleryScreen";
import { ClipPlayerScreen } from "./player/ClipPlayerScreen";

export const clipsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="AddClip" component={AddClipScreen} />
    <RootStack.Screen name="ClipGallery" component={ClipGalleryScreen} />
    <RootStack.Screen
      name="ClipPlayer"
      component={ClipPlayerScreen}
      options={{ animation: "fade" }}
    />
  </RootStack.Group>
);
