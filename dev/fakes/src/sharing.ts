import type { SharingService, TextFile } from "@spindrift/mobile/src/services/sharing";
import { createStore, type StoreApi } from "zustand/vanilla";

export type SharedItem =
  | { kind: "text"; text: string }
  | ({ kind: "textFile" } & TextFile)
  | { kind: "image"; uri: string; fileName: string };

type SharingState = { items: SharedItem[]; isFailing: boolean };

export type FakeSharing = SharingService & { store: StoreApi<SharingState> };

/** Appends what reaches the share sheet to `items`, or rejects while `isFailing` is set. */
export function createFakeSharing(): FakeSharing {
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
    shareImage: (uri, fileName) => shareItem({ kind: "image", uri, fileName }),
    clearTemporaryFiles: async () =>
      store.setState(({ items }) => ({ items: items.filter(({ kind }) => kind === "text") })),
  };
}
