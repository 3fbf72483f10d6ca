import { attachSocketListeners } from "@spindrift/mobile/src/adapters/socket";
import type { SocketService } from "@spindrift/mobile/src/services/socket";

/** A browser cannot set a handshake header. The server's dev entry reads `previewToken` instead. */
export const browserSocket: SocketService = {
  openSocket: (options) => {
    const query = new URLSearchParams({ previewToken: options.token });
    return attachSocketListeners(new WebSocket(`${options.url}?${query}`), options);
  },
};
