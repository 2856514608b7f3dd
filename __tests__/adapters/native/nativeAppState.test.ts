import { nativeAppState } from "adapters/native/nativeAppState";

const mockListeners = new Set<(state: string) => void>();

jest.mock("react-native", () => ({
  AppState: {
    currentState: "active",
    addEventListener: (_name: string, listener: (state: string) => void) => {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

const recordChanges = (...states: string[]) => {
  const changes: boolean[] = [];
  const unsubscribe = nativeAppState.subscribe((isForeground) => changes.push(isForeground));
  states.forEach((state) => mockListeners.forEach((listener) => listener(state)));
  unsubscribe();
  return changes;
};

describe("nativeAppState", () => {
  it("reports one change for leaving and one for returning", () => {
    expect(recordChanges("inactive", "background", "inactive", "active")).toEqual([false, true]);
  });

  it("ignores a system alert over the app", () => {
    expect(recordChanges("inactive", "active")).toEqual([]);
  });

  it("removes its listener on unsubscribe", () => {
    recordChanges();

    expect(mockListeners.size).toBe(0);
  });
});
