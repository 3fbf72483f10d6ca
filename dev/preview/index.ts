import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ComponentType } from "react";

import { viewName } from "./src/pageOptions";

// A view initialises its app's globals, such as i18next, so only the requested one is evaluated.
function loadView(): ComponentType {
  switch (viewName) {
    case "phone":
      return require("./src/phone/PhoneView").PhoneView;
    case "cards":
      return require("./src/cards/ContactSheet").ContactSheet;
    case "watch":
      return require("./src/watch/WatchView").WatchView;
    default:
      return require("./src/workbench/Workbench").Workbench;
  }
}

registerRootComponent(loadView());
