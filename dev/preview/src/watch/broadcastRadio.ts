import type { Radio, RadioMessage } from "@spindrift/fakes/src/watch/radio";

/** Reaches the other frames and tabs of this origin. */
export function createBroadcastRadio(): Radio {
  const channel = new BroadcastChannel("spindrift.radio");
  return {
    post: (message) => channel.postMessage(message),
    subscribe: (listener) => {
      const handleMessage = (event: MessageEvent<RadioMessage>): void => listener(event.data);
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    },
  };
}
