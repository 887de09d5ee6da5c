// expo-file-system in memory, with the sharp edges of the real one.

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  /** The app dies at this many further changes to the disk. */
  stepsUntilCrash: Infinity,
  reset() {
    disk.files.clear();
    disk.folders = new Set(["file:///cache", "file:///app", "file:///app/documents"]);
    disk.stepsUntilCrash = Infinity;
  },
  /** As a native module would leave a file. */
  put(uri, bytes) {
    new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
    disk.files.set(uri, new Uint8Array(bytes));
    return uri;
  },
};

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

function step(change) {
  if (disk.stepsUntilCrash-- <= 0) throw new Error("The app was killed");
  change();
}

function demand(condition, complaint) {
  if (!condition) throw new Error(complaint);
}

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = new URL(parts.map((part) => part.uri ?? part).join("/")).href;
    demand(!/[[\]^|]/.test(this.uri), "Illegal character in path");
  }

  get name() {
    return decodeURIComponent(this.uri.split("/").at(-1));
  }

  get exists() {
    return disk.files.has(this.uri) || disk.folders.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  delete() {
    demand(this.exists, "Nothing to delete");
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of [...entries.keys()])
        if (`${uri}/`.startsWith(`${this.uri}/`)) step(() => entries.delete(uri));
    }
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    demand(idempotent || !this.exists, "Already exists");
    if (!this.parentDirectory.exists) {
      demand(intermediates, "No parent folder");
      this.parentDirectory.create({ intermediates });
    }
    disk.folders.add(this.uri);
  }

  list() {
    demand(this.exists, "No such folder");
    return [...disk.files.keys(), ...disk.folders]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => (disk.files.has(uri) ? new File(uri) : new Directory(uri)));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return this.open().readBytes(this.size);
  }

  open() {
    demand(this.exists, "No such file");
    return { readBytes: (count) => disk.files.get(this.uri).slice(0, count), close() {} };
  }

  write(bytes) {
    demand(this.parentDirectory.exists, "No parent folder");
    step(() => disk.files.set(this.uri, bytes.slice(0, 1)));
    step(() => disk.files.set(this.uri, bytes.slice()));
  }

  moveSync(target, { overwrite = false } = {}) {
    if (target.exists) {
      demand(overwrite, "Already exists");
      target.delete();
    }
    step(() => {
      disk.files.set(target.uri, disk.files.get(this.uri));
      disk.files.delete(this.uri);
      this.uri = target.uri;
    });
  }
}

export const FileMode = { ReadOnly: "r" };
export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///app/documents"),
};
