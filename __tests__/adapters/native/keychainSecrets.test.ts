import { keychainSecrets } from "adapters/native/keychainSecrets";

const mockItems = new Map<string, { password: string; options: object }>();
let mockIsWritable = true;

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this device only" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "AES-GCM" },
  setGenericPassword: async (_username: string, password: string, options: { service: string }) =>
    mockIsWritable && mockItems.set(options.service, { password, options }),
  getGenericPassword: async ({ service }: { service: string }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockIsWritable && (mockItems.delete(service) || true),
  getAllGenericPasswordServices: async () => [...mockItems.keys()],
}));

beforeEach(() => {
  mockItems.clear();
  mockIsWritable = true;
});

describe("keychainSecrets", () => {
  it("keeps each secret in its own item", async () => {
    await keychainSecrets.set("first", "1");
    await keychainSecrets.set("second", "2");

    await keychainSecrets.remove("first");

    expect(await keychainSecrets.listKeys()).toEqual(["second"]);
    expect(await keychainSecrets.get("second")).toBe("2");
  });

  it("returns null for a missing secret", async () => {
    expect(await keychainSecrets.get("missing")).toBeNull();
  });

  it("binds a secret to this device, under an authenticated cipher", async () => {
    await keychainSecrets.set("first", "1");

    expect(mockItems.get("first")?.options).toMatchObject({
      accessible: "this device only",
      storage: "AES-GCM",
    });
  });

  it.each([
    ["set", () => keychainSecrets.set("first", "1")],
    ["remove", () => keychainSecrets.remove("first")],
  ])(
    "rejects %s when the library reports a failure by returning false",
    async (_name, runOperation) => {
      mockIsWritable = false;

      await expect(runOperation()).rejects.toThrow("returned false");
    },
  );
});
