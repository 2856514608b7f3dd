import { ANDROID_RETENTION_MS, createFileSharing } from "adapters/native/createFileSharing";

const mockFiles = new Map<string, string>();
const mockSharedFiles: { url: string; type: string; text: string | undefined }[] = [];
let mockPlatform: string;
let mockShareError: Error | undefined;

const mockListFiles = (directory: string) =>
  [...mockFiles.keys()].filter((path) => path.startsWith(`${directory}/`));

jest.mock("react-native", () => ({
  Platform: {
    get OS() {
      return mockPlatform;
    },
  },
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  CachesDirectoryPath: "/cache",
  mkdir: async () => undefined,
  writeFile: async (path: string, text: string) => mockFiles.set(path, text),
  exists: async (directory: string) => mockListFiles(directory).length > 0,
  unlink: async (directory: string) => {
    if (mockListFiles(directory).length === 0) {
      throw new Error("ENOENT");
    }
    mockListFiles(directory).forEach((path) => mockFiles.delete(path));
  },
}));
jest.mock("react-native-share", () => ({
  open: async ({ url, type }: { url: string; type: string }) => {
    if (mockShareError) {
      throw mockShareError;
    }
    mockSharedFiles.push({ url, type, text: mockFiles.get(url.replace("file://", "")) });
  },
}));

const FILE = { name: "connections.json", mimeType: "application/json", text: "[]" };
const fileSharing = createFileSharing(() => "id");

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  mockSharedFiles.length = 0;
  mockPlatform = "ios";
  mockShareError = undefined;
});

describe("createFileSharing", () => {
  it("shares the text as a file in the cache directory", async () => {
    await fileSharing.shareFile(FILE);

    expect(mockSharedFiles).toEqual([
      { url: "file:///cache/exports/id/connections.json", type: "application/json", text: "[]" },
    ]);
  });

  it("keeps a name with separators inside the exports directory", async () => {
    await fileSharing.shareFile({ ...FILE, name: "../a b#c.txt" });

    expect(mockSharedFiles[0]?.url).toBe("file:///cache/exports/id/..-a-b-c.txt");
  });

  it("removes the file when the iOS share sheet closes", async () => {
    await fileSharing.shareFile(FILE);

    expect(mockFiles.size).toBe(0);
  });

  it("keeps the file on Android until the receiving app has had time to read it", async () => {
    mockPlatform = "android";

    await fileSharing.shareFile(FILE);

    expect(mockFiles.size).toBe(1);
    await jest.advanceTimersByTimeAsync(ANDROID_RETENTION_MS);
    expect(mockFiles.size).toBe(0);
  });

  it("removes the file and rejects when sharing fails", async () => {
    mockPlatform = "android";
    mockShareError = new Error("no activity");

    await expect(fileSharing.shareFile(FILE)).rejects.toBe(mockShareError);

    expect(mockFiles.size).toBe(0);
  });

  it("removes only its own leftover files", async () => {
    mockFiles.set("/cache/exports/old/output.txt", "old").set("/cache/other", "other");

    await fileSharing.removeSharedFiles();

    expect([...mockFiles.keys()]).toEqual(["/cache/other"]);
  });

  it("succeeds when there is no leftover file", async () => {
    await expect(fileSharing.removeSharedFiles()).resolves.toBeUndefined();
  });
});
