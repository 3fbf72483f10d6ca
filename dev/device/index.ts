import { createNativeServices } from "@spindrift/mobile/src/adapters/createNativeServices";
import { registerApp } from "@spindrift/mobile/src/adapters/registerApp";

registerApp(createNativeServices());
