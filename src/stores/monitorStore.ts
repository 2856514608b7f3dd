import { type StoreApi, createStore } from "zustand/vanilla";

import { hasErrorCode, toError } from "helpers/AppError";
import { type ServerInfo, fetchInfo } from "redis/serverInfo";
import {
  type MetricSample,
  SAMPLE_INTERVAL_MS,
  appendSample,
  createSample,
} from "services/monitor/metrics";
import type { SessionContext } from "stores/createSessionStores";

export interface MonitorState {
  /** Oldest first. */
  samples: readonly MetricSample[];
  /** The reply behind the newest sample. */
  info: ServerInfo | undefined;
  /** Why the last request failed on a working connection. */
  error: Error | undefined;
  isPaused: boolean;
  /** Samples until the returned function is called. The screen calls it while it is visible. */
  startSampling: () => () => void;
  setPaused: (isPaused: boolean) => void;
  /** Clears `error`, so that sampling resumes after INFO was refused. */
  retry: () => void;
}

export type MonitorStore = StoreApi<MonitorState>;

/** Returns whether `error` will repeat until the server's ACL or configuration changes. */
export const isInfoRefused = (error: unknown): boolean =>
  hasErrorCode(error, "noPermission", "unknownCommand");

export const createMonitorStore = ({ session, adapters }: SessionContext): MonitorStore =>
  createStore<MonitorState>((set, get) => {
    let isVisible = false;
    let isRequestPending = false;
    let lastRequestTime = -Infinity;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const isConnected = (): boolean => session.status.getState().state === "connected";

    /** Sets or cancels the timer of the next request. Call it whenever a condition changes. */
    const scheduleSample = (): void => {
      clearTimeout(timer);
      const { isPaused, error } = get();
      if (isVisible && isConnected() && !isPaused && !isRequestPending && !isInfoRefused(error)) {
        const elapsedMs = Math.max(0, Date.now() - lastRequestTime);
        timer = setTimeout(() => void takeSample(), Math.max(0, SAMPLE_INTERVAL_MS - elapsedMs));
      }
    };

    const takeSample = async (): Promise<void> => {
      const requestTime = Date.now();
      isRequestPending = true;
      lastRequestTime = requestTime;
      try {
        const info = await fetchInfo(session.getSender("any"));
        const samples = appendSample(get().samples, createSample(info, requestTime));
        set({ info, samples, error: undefined });
      } catch (error) {
        // The session reports a lost connection itself.
        set({ error: isConnected() ? toError(error) : undefined });
      }
      isRequestPending = false;
      scheduleSample();
    };

    const setVisible = (isNowVisible: boolean): void => {
      isVisible = isNowVisible;
      scheduleSample();
    };

    session.status.subscribe((status, previous) => {
      if (status.state !== previous.state) {
        set({ error: undefined });
        scheduleSample();
      }
    });

    return {
      samples: [],
      info: undefined,
      error: undefined,
      isPaused: false,

      startSampling: () => {
        const unsubscribe = adapters.appState.subscribe(setVisible);
        setVisible(true);
        return () => {
          unsubscribe();
          setVisible(false);
        };
      },

      setPaused: (isPaused) => {
        set({ isPaused });
        scheduleSample();
      },

      retry: () => {
        set({ error: undefined, isPaused: false });
        scheduleSample();
      },
    };
  });
