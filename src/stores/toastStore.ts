import { type StoreApi, createStore } from "zustand/vanilla";

export interface Toast {
  message: string;
  tone: "success" | "error";
}

export type ToastStore = StoreApi<{ toast: Toast | undefined }>;

export const createToastStore = (): ToastStore =>
  createStore<{ toast: Toast | undefined }>(() => ({ toast: undefined }));
