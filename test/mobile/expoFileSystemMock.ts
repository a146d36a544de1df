import { posix } from "node:path";

// The parts of expo-file-system that the file adapter uses, in memory. Like the native module, it throws when the
// entry to delete or a target's directory is missing, and move() changes the URI of the moved File.

export const fileContents = new Map<string, number[]>();
const directoryUris = new Set<string>();

export function resetFileSystem(): void {
  fileContents.clear();
  directoryUris.clear();
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = posix.join(...parts.map((part) => (typeof part === "string" ? part : part.uri)));
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (intermediates && this.uri !== "/") {
      new Directory(posix.dirname(this.uri)).create({ intermediates, idempotent: true });
    }
    directoryUris.add(this.uri);
  }

  delete(): void {
    if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of fileContents.keys()) {
      if (uri.startsWith(`${this.uri}/`)) fileContents.delete(uri);
    }
  }
}

export const nativeUpload = jest.fn();

export class File extends Entry {
  static downloadFileAsync = jest.fn<Promise<File>, [url: string, target: File]>();

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  get parentDirectory(): Directory {
    return new Directory(posix.dirname(this.uri));
  }

  delete(): void {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(target: File, { overwrite = false } = {}): Promise<void> {
    const content = fileContents.get(this.uri);
    if (!content || !target.parentDirectory.exists || (target.exists && !overwrite)) {
      throw new Error(`Cannot copy ${this.uri} to ${target.uri}`);
    }
    fileContents.set(target.uri, content);
  }

  async move(target: File, options = {}): Promise<void> {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  open() {
    return { readBytesSync: (length: number) => fileContents.get(this.uri)?.slice(0, length), close: () => {} };
  }

  upload(url: string, options: object) {
    return nativeUpload(this.uri, url, options);
  }
}

export const FileMode = { ReadOnly: "r" };
export const Paths = { document: new Directory("/documents"), cache: new Directory("/cache") };
