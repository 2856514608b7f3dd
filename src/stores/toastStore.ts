import { type StoreApi, createStore } from "zustand/vanilla";

export interface Toast {
  kind: "success" | "error";
  title: string;
  message?: string;
}

export type ToastStore = StoreApi<{ toast: Toast | undefined }>;

export const createToastStore = (): ToastStore =>
  createStore<{ toast: Toast | undefined }>(() => ({ toast: undefined }));
