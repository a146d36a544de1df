import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { createStore, useStore } from "zustand";

import type { BannerAction } from "./Banner";

const CONFIRMATION_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export type Toast = { message: string; tone?: "success" | "danger"; action?: BannerAction };

type ToastState = {
  toast: Toast | null;
  /** The nested outlets, in the order in which they mounted. Only the last draws the toast. */
  outletIds: string[];
  showToast(toast: Toast): void;
  dismissToast(): void;
  registerOutlet(outletId: string): () => void;
};

function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    outletIds: [],
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
    registerOutlet(outletId) {
      set((state) => ({ outletIds: [...state.outletIds, outletId] }));
      return () => set((state) => ({ outletIds: state.outletIds.filter((id) => id !== outletId) }));
    },
  }));
}

const ToastContext = createContext<ReturnType<typeof createToastStore> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createToastStore);
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.tone === "danger" || toast.action !== undefined;
    const timer = setTimeout(
      store.getState().dismissToast,
      needsAttention ? LONG_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, store]);

  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore() {
  const store = useContext(ToastContext);
  if (!store) throw new Error("useToastStore requires a ToastProvider ancestor");
  return store;
}

/** Returns a stable function that shows a brief message at the top of the screen. */
export function useShowToast() {
  return useToastStore().getState().showToast;
}
