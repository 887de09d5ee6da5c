/** Everything that a page's origin holds, in every store that a browser has. */
export function browserStores(page) {
  return page.evaluate(async () => ({
    local: { ...localStorage },
    session: { ...sessionStorage },
    cookies: document.cookie,
    databases: (await indexedDB.databases()).map(({ name }) => name),
    caches: await caches.keys(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    workers: (await navigator.serviceWorker.getRegistrations()).length,
  }));
}

export const EMPTY_STORES = {
  local: {},
  session: {},
  cookies: "",
  databases: [],
  caches: [],
  files: [],
  workers: 0,
};

/** The names of all that the preview's keychain, cache and private folder hold. */
export function phoneStorage(page) {
  return page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const folder = await answer(indexedDB.open("private-files"));
    const files = await answer(folder.transaction("files").objectStore("files").getAllKeys());
    return [...Object.keys(localStorage).filter((key) => /^(keychain|cache)\//.test(key)), ...files];
  });
}
