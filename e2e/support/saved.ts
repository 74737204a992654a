import type { Page } from '@playwright/test';

/** All that the page has saved, as text. */
export function savedText(page: Page): Promise<string> {
    return page.evaluate(async () => {
        const result = <Value>(request: IDBRequest<Value>) =>
            new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
        let text = JSON.stringify(localStorage);
        for (const { name } of await indexedDB.databases()) {
            const database = await result(indexedDB.open(name!));
            for (const store of database.objectStoreNames) {
                const values = await result(database.transaction(store).objectStore(store).getAll());
                for (const value of values) text += value instanceof Blob ? await value.text() : value;
            }
        }
        return text;
    });
}
