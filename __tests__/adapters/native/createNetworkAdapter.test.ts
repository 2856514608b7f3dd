import { createNetworkAdapter } from "adapters/native/createNetworkAdapter";

let mockShouldProbe = () => true;
let mockProbeCount = 0;
let mockState: { isConnected: boolean | null } | Error;

jest.mock("@react-native-community/netinfo", () => ({
  configure: (configuration: { reachabilityShouldRun: () => boolean }) => {
    mockShouldProbe = configuration.reachabilityShouldRun;
  },
  refresh: async () => {
    mockProbeCount += Number(mockShouldProbe());
    return mockState instanceof Error ? Promise.reject(mockState) : mockState;
  },
}));

describe("createNetworkAdapter", () => {
  it("never runs the library's probe of an outside URL", async () => {
    mockState = { isConnected: true };

    await createNetworkAdapter().isOffline();

    expect(mockProbeCount).toBe(0);
  });

  it.each([
    ["offline when disconnected", { isConnected: false }, true],
    ["online when connected", { isConnected: true }, false],
    ["online when the state is unknown", { isConnected: null }, false],
    ["online when the state cannot be read", new Error("module failed"), false],
  ])("reports %s", async (_title, state, expectedIsOffline) => {
    mockState = state;

    expect(await createNetworkAdapter().isOffline()).toBe(expectedIsOffline);
  });
});
