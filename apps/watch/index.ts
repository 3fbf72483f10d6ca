import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createNativeServices } from "./src/adapters/createNativeServices";
import { WatchApp } from "./src/WatchApp";
import { WatchController } from "./src/WatchController";

const controller = new WatchController(createNativeServices());

registerRootComponent(() => createElement(WatchApp, { controller }));
