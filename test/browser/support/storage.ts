import { expect, type Page } from '@playwright/test';
import type { Resort } from '../../../src/domain/resort';

export const USER_DATA_KEY = 'where-to-ski.user';

export function readUserData(page: Page) {
  return page.evaluate((key) => localStorage.getItem(key), USER_DATA_KEY);
}

/** Every record of every IndexedDB database, as JSON. */
function readIndexedDb(page: Page) {
  return page.evaluate(async () => {
    function awaitRequest<Result>(request: IDBRequest<Result>) {
      return new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    }

    const records = [];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      for (const storeName of Array.from(database.objectStoreNames)) {
        const store = database.transaction(storeName).objectStore(storeName);
        records.push(await awaitRequest(store.getAll()));
      }
      database.close();
    }
    return JSON.stringify(records);
  });
}

/** Everything that the origin has stored in the browser, as text. */
export async function readAllStorage(page: Page) {
  const synchronousStorage = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie, history.state]),
  );
  return synchronousStorage + (await readIndexedDb(page));
}

export async function countCachedResorts(page: Page, resorts: readonly Resort[]) {
  const cache = await readIndexedDb(page);
  return resorts.filter(({ id }) => cache.includes(`"${id}"`)).length;
}

/** IndexedDB writes are asynchronous, so rows show their conditions before those are saved. */
export async function waitUntilCached(page: Page, resorts: readonly Resort[]) {
  await expect.poll(() => countCachedResorts(page, resorts)).toBe(resorts.length);
}
