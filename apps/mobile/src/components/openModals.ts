import { useId, useLayoutEffect } from "react";
import { create } from "zustand";

/** The ids of the open Modals, from the bottom one to the top one. */
export const useOpenModalIds = create<string[]>(() => []);

/** A Modal is a native window of its own, so it covers every overlay of the app's window. */
export function useIsModalOpen(): boolean {
  return useOpenModalIds((ids) => ids.length > 0);
}

/** Returns a Modal's id, which `useOpenModalIds` lists while `isOpen` is true. */
export function useModalId(isOpen: boolean): string {
  const modalId = useId();
  useLayoutEffect(() => {
    if (!isOpen) return;
    useOpenModalIds.setState((ids) => [...ids, modalId], true);
    return () => useOpenModalIds.setState((ids) => ids.filter((id) => id !== modalId), true);
  }, [isOpen, modalId]);
  return modalId;
}
