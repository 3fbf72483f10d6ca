import { createFakeIdentity } from "@spindrift/fakes/src/identity";
import { createFakeSubscription } from "@spindrift/fakes/src/subscription";
import { createNativeServices } from "@spindrift/mobile/src/adapters/createNativeServices";
import { registerApp } from "@spindrift/mobile/src/adapters/registerApp";

const services = createNativeServices();

registerApp({
  ...services,
  identity: createFakeIdentity(services),
  subscription: createFakeSubscription(services.clock, services.createId),
});
