import { Directory, File, FileMode, Paths } from "expo-file-system";
import { v4 as createUuid } from "uuid";

import type { FileService, FileTransferRequest } from "./deviceTypes";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** expo-file-system reports a download's HTTP status only in its error message, with a colon on Android. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

export function createFileService(): FileService {
  return {
    importFile: async (sourceUri, path) => new File(sourceUri).move(prepareTargetFile(path), { overwrite: true }),
    copyFile: async (sourcePath, targetPath) =>
      getDocumentFile(sourcePath).copy(prepareTargetFile(targetPath), { overwrite: true }),
    hasFile: async (path) => getDocumentFile(path).exists,
    resolveUri: async (path) => getDocumentFile(path).uri,
    deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
    getAvailableBytes: async () => Paths.availableDiskSpace,
    uploadFile,
    downloadFile,
  };
}

/** Paths are resolved on each use, because iOS moves the document directory when the app is updated. */
function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareTargetFile(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function uploadFile({ path, url, headers, signal }: FileTransferRequest) {
  // The default background session waits for a connection instead of failing.
  const { status, body } = await getDocumentFile(path).upload(url, { headers, signal, sessionType: "foreground" });
  return { status, body };
}

async function downloadFile({ path, url, headers, signal }: FileTransferRequest) {
  // Android leaves a partial file after a failure, so `path` is written only by the final move.
  const temporaryName = `${createUuid()}.download`;
  try {
    const download = await File.downloadFileAsync(url, new File(Paths.cache, temporaryName), { headers, signal });
    // The library exposes no response headers. The content tells a photo from a captive portal's page.
    if (!hasJpegSignature(download)) throw new Error(`The response for ${path} is not a JPEG`);
    await download.move(prepareTargetFile(path), { overwrite: true });
    return { status: 200 };
  } catch (error) {
    const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
    if (status === undefined) throw error;
    return { status: Number(status) };
  } finally {
    // A new File, because move() changes the URI of the one that it is called on.
    deleteIfPresent(new File(Paths.cache, temporaryName));
  }
}

function hasJpegSignature(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const firstBytes = handle.readBytesSync(JPEG_SIGNATURE.length);
    return JPEG_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
  } finally {
    handle.close();
  }
}
