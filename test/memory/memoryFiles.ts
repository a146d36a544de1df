import { Buffer } from "node:buffer";

import type { AxiosInstance } from "axios";

import type { FileService } from "../../apps/mobile/src/platform/deviceTypes";

/** A JPEG of one grey pixel. */
export const SAMPLE_JPEG = Buffer.from(
  "/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxA=",
  "base64",
);

/** Keeps files in `contents`, by path or temporary URI, and transfers them through `httpClient`. */
export function createMemoryFiles(httpClient: AxiosInstance) {
  const contents = new Map<string, Buffer>();

  function readFile(path: string): Buffer {
    const content = contents.get(path);
    if (!content) throw new Error(`No file at ${path}`);
    return content;
  }

  const service: FileService = {
    async importFile(sourceUri, path) {
      contents.set(path, readFile(sourceUri));
      contents.delete(sourceUri);
    },
    copyFile: async (sourcePath, targetPath) => void contents.set(targetPath, readFile(sourcePath)),
    hasFile: async (path) => contents.has(path),
    resolveUri: async (path) => `file:///documents/${path}`,
    deleteFile: async (path) => void contents.delete(path),
    async deleteDirectory(directory) {
      for (const path of contents.keys()) if (path.startsWith(`${directory}/`)) contents.delete(path);
    },
    getAvailableBytes: async () => 10e9,
    async uploadFile({ url, path, headers, signal }) {
      const options = { headers, signal, responseType: "text", validateStatus: null } as const;
      const { status, data } = await httpClient.post<string>(url, readFile(path), options);
      return { status, body: data };
    },
    async downloadFile({ url, path, headers, signal }) {
      const options = { headers, signal, responseType: "arraybuffer", validateStatus: null } as const;
      const response = await httpClient.get<Uint8Array>(url, options);
      if (response.status === 200 && response.headers["content-type"] === "image/jpeg") {
        contents.set(path, Buffer.from(response.data));
      }
      return { status: response.status };
    },
  };

  return { ...service, contents };
}
