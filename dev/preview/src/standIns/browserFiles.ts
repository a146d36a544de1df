import type { FileService } from "@gravelnote/mobile/src/platform/deviceTypes";

import { assertOnline, type DeviceStore } from "./deviceStore";

function openFileCache(): Promise<Cache> {
  return caches.open("files");
}

async function readFile(path: string): Promise<Blob> {
  const response = await (await openFileCache()).match(`/${path}`);
  if (!response) throw new Error(`no file at path ${path}`);
  return response.blob();
}

/** Keeps the phone's files in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserFiles(device: DeviceStore): FileService {
  // As on a phone, a file keeps its URI. A new one would reload its image and cancel a gesture on it.
  const urisByPath = new Map<string, string>();

  async function resolveUri(path: string): Promise<string> {
    const content = await readFile(path);
    const uri = urisByPath.get(path) ?? URL.createObjectURL(content);
    urisByPath.set(path, uri);
    return uri;
  }

  async function writeFile(path: string, content: Blob): Promise<void> {
    if (content.size > device.getState().availableBytes) throw new Error(`no space left to write path ${path}`);
    urisByPath.delete(path);
    await (await openFileCache()).put(`/${path}`, new Response(content));
  }

  return {
    importFile: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),
    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, await readFile(sourcePath)),
    hasFile: async (path) => (await (await openFileCache()).match(`/${path}`)) !== undefined,
    resolveUri,
    async deleteFile(path) {
      await (await openFileCache()).delete(`/${path}`);
    },
    async deleteDirectory(path) {
      const cache = await openFileCache();
      for (const key of await cache.keys()) {
        if (new URL(key.url).pathname.startsWith(`/${path}/`)) await cache.delete(key);
      }
    },
    getAvailableBytes: async () => device.getState().availableBytes,
    async uploadFile({ path, url, headers, signal }) {
      assertOnline(device);
      const response = await fetch(url, { method: "POST", headers, signal, body: await readFile(path) });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ path, url, headers, signal }) {
      assertOnline(device);
      const response = await fetch(url, { headers, signal });
      if (response.ok) await writeFile(path, await response.blob());
      return { status: response.status };
    },
  };
}
