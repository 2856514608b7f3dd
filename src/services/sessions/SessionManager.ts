import type { AppStateAdapter } from "adapters/DeviceAdapters";
import { BACKGROUND_TIMEOUT_MS, MAX_SESSION_COUNT } from "config/limits";
import type { Session } from "services/sessions/Session";

/** Owns every session, and applies the session limit and the background rule. */
export class SessionManager {
  private readonly sessions = new Map<string, Session>();
  private backgroundStartTime: number | undefined;

  /** Starts following `appState`. The returned function stops that and closes every session. */
  start(appState: AppStateAdapter): () => void {
    const unsubscribe = appState.subscribe((isForeground) => this.handleAppState(isForeground));
    return () => {
      unsubscribe();
      this.disconnectAll();
    };
  }

  add(connectionId: string, session: Session): void {
    this.sessions.set(connectionId, session);
    session.setForeground(this.backgroundStartTime === undefined);
  }

  remove(connectionId: string): void {
    this.sessions.get(connectionId)?.disconnect();
    this.sessions.delete(connectionId);
  }

  /** Returns false when opening `session` would exceed `MAX_SESSION_COUNT`. */
  canOpen(session: Session): boolean {
    const openCount = [...this.sessions.values()].filter(({ isOpen }) => isOpen).length;
    return session.isOpen || openCount < MAX_SESSION_COUNT;
  }

  disconnectAll(): void {
    this.sessions.forEach((session) => session.disconnect());
  }

  /** Timers do not run in the background, so the time spent there is measured on return. */
  private handleAppState(isForeground: boolean): void {
    if (isForeground) {
      if (Date.now() - (this.backgroundStartTime ?? Infinity) >= BACKGROUND_TIMEOUT_MS) {
        this.disconnectAll();
      }
      this.backgroundStartTime = undefined;
    } else {
      this.backgroundStartTime ??= Date.now();
    }
    this.sessions.forEach((session) => session.setForeground(isForeground));
  }
}
