import { createNativeServices } from "./src/adapters/createNativeServices";
import { registerApp } from "./src/adapters/registerApp";

registerApp(createNativeServices());
