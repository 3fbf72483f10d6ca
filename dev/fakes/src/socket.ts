import type { SocketService } from "@spindrift/mobile/src/services/socket";

import type { FakeNetwork } from "./network";

/** Wraps `transport`. While the network is off, no socket opens and the open ones are lost. */
export function createFakeSocket(network: FakeNetwork, transport: SocketService): SocketService {
  return {
    openSocket: (options) => {
      if (!network.isConnected()) {
        const timer = setTimeout(options.onClose);
        return { send: () => undefined, close: () => clearTimeout(timer) };
      }
      const socket = transport.openSocket(options);
      const unsubscribe = network.subscribe((isConnected) => {
        if (isConnected) return;
        closeSocket();
        options.onClose();
      });
      function closeSocket(): void {
        unsubscribe();
        socket.close();
      }
      return { send: socket.send, close: closeSocket };
    },
  };
}
