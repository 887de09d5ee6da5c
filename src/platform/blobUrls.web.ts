/** Every blob address that the page has handed out, so that a lock can take them all back. */
export interface BlobUrls {
  create(blob: Blob): string;
  release(url: string): void;
  releaseAll(): void;
}

export function createBlobUrls(): BlobUrls {
  const live = new Set<string>();

  function release(url: string): void {
    URL.revokeObjectURL(url);
    live.delete(url);
  }

  return {
    create(blob) {
      const url = URL.createObjectURL(blob);
      live.add(url);
      return url;
    },
    release,
    releaseAll: () => live.forEach(release),
  };
}
