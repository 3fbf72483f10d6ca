import type { NetworkService } from "@spindrift/mobile/src/services/network";
import type { SharingService, TextFile } from "@spindrift/mobile/src/services/sharing";
import { createStore, type StoreApi } from "zustand/vanilla";

export type SharedItem =
  | { kind: "text"; text: string }
  | ({ kind: "textFile" } & TextFile)
  | { kind: "image"; uri: string; fileName: string };

type SharingState = { items: SharedItem[]; isFailing: boolean };

export type FakeSharing = SharingService & { store: StoreApi<SharingState> };

/** Appends what reaches the share sheet to `items`, or rejects while `isFailing` is set. */
export function createFakeSharing(network: NetworkService): FakeSharing {
  const store = createStore<SharingState>(() => ({ items: [], isFailing: false }));

  async function shareItem(item: SharedItem): Promise<void> {
    const { items, isFailing } = store.getState();
    if (isFailing) throw new Error(`Sharing an item of kind ${item.kind} failed: isFailing is set`);
    store.setState({ items: [...items, item] });
  }

  return {
    store,
    shareText: (text) => shareItem({ kind: "text", text }),
    shareTextFile: (file) => shareItem({ kind: "textFile", ...file }),
    shareDownload: async ({ url, headers, ...file }) => {
      const signal = AbortSignal.timeout(60_000);
      const response = await network.fetch(new Request(url, { headers }), { signal });
      if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
      await shareItem({ kind: "textFile", ...file, content: await response.text() });
    },
    shareImage: (uri, fileName) => shareItem({ kind: "image", uri, fileName }),
    clearTemporaryFiles: async () =>
      store.setState(({ items }) => ({ items: items.filter(({ kind }) => kind === "text") })),
  };
}
