import { File, fileContents, nativeUpload, resetFileSystem } from "../../../../test/mobile/expoFileSystemMock";
import { createFileService } from "./fileService";

jest.mock("expo-file-system", () => require("../../../../test/mobile/expoFileSystemMock"));

const JPEG = [0xff, 0xd8, 0xff, 0xe0];
const PATH = "media/account/photo.jpg";
const URI = `/documents/${PATH}`;
const TRANSFER = {
  path: PATH,
  url: "https://api.invalid/media",
  headers: { Authorization: "Bearer token" },
  signal: new AbortController().signal,
};
const files = createFileService();

async function importPhoto(): Promise<void> {
  fileContents.set("/cache/shrunk.jpg", JPEG);
  await files.importFile("/cache/shrunk.jpg", PATH);
}

/** The next download writes `content` to its target, and then rejects with `errorMessage` if there is one. */
function prepareDownload(content: number[], errorMessage?: string): void {
  File.downloadFileAsync.mockImplementationOnce(async (_url, target) => {
    fileContents.set(target.uri, content);
    if (errorMessage) throw new Error(errorMessage);
    return target;
  });
}

beforeEach(resetFileSystem);

test("moves an imported file from the cache into a new directory", async () => {
  await importPhoto();
  expect([...fileContents.keys()]).toEqual([URI]);
});

test("resolves a path against the document directory", async () => {
  expect(await files.resolveUri(PATH)).toBe(URI);
});

test("can repeat a copy", async () => {
  await importPhoto();
  await files.copyFile(PATH, "media/account/copy.jpg");
  await files.copyFile(PATH, "media/account/copy.jpg");
  expect([...fileContents.keys()]).toEqual([URI, "/documents/media/account/copy.jpg"]);
});

test.each([
  ["deleteFile", PATH],
  ["deleteDirectory", "media/account"],
] as const)("%s deletes the photo, and resolves again once it is missing", async (method, path) => {
  await importPhoto();
  await files[method](path);
  await files[method](path);
  expect(await files.hasFile(PATH)).toBe(false);
});

test("uploads in a foreground session that the signal can abort", async () => {
  nativeUpload.mockResolvedValue({ status: 204, body: "", headers: {} });
  await files.uploadFile(TRANSFER);
  const { url, headers, signal } = TRANSFER;
  expect(nativeUpload).toHaveBeenCalledWith(URI, url, { headers, signal, sessionType: "foreground" });
});

test("returns the status and body of a refused upload", async () => {
  nativeUpload.mockResolvedValue({ status: 413, body: "{}", headers: {} });
  expect(await files.uploadFile(TRANSFER)).toEqual({ status: 413, body: "{}" });
});

test("stores a downloaded JPEG and no temporary file", async () => {
  prepareDownload(JPEG);
  expect(await files.downloadFile(TRANSFER)).toEqual({ status: 200 });
  expect([...fileContents]).toEqual([[URI, JPEG]]);
});

test.each(["response has status: 404", "response has status 404"])("returns the status in '%s'", async (reason) => {
  prepareDownload([], `Unable to download a file: ${reason}`);
  expect(await files.downloadFile(TRANSFER)).toEqual({ status: 404 });
});

test("leaves no partial file after an interrupted download", async () => {
  prepareDownload(JPEG, "Connection reset");
  await expect(files.downloadFile(TRANSFER)).rejects.toThrow("Connection reset");
  expect(fileContents.size).toBe(0);
});

test("rejects a captive portal's page", async () => {
  prepareDownload([...Buffer.from("<html>")]);
  await expect(files.downloadFile(TRANSFER)).rejects.toThrow("not a JPEG");
  expect(fileContents.size).toBe(0);
});
