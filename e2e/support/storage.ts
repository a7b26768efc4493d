import { expect, type App } from './test';

/** Which of the words can be found in any file of the browser's storage. */
export async function wordsInStorage({ page }: App, words: string[]) {
  let found: string[] = [];
  // Reading fails if the app writes to a file meanwhile.
  await expect(async () => {
    found = await page.evaluate(async (sought) => {
      async function textIn(folder): Promise<string> {
        let text = '';
        for await (const entry of folder.values()) {
          text +=
            entry.kind === 'file' ? await (await entry.getFile()).text() : await textIn(entry);
        }
        return text;
      }
      const stored = await textIn(await navigator.storage.getDirectory());
      return sought.filter((word) => stored.includes(word));
    }, words);
  }).toPass({ timeout: 10_000 });
  return found;
}

/** Waits until the database holds the text, and SQLite has committed it by dropping its journal. */
export async function expectStored(app: App, text: string) {
  await expect.poll(() => wordsInStorage(app, [text])).toEqual([text]);
  await expect.poll(() => wordsInStorage(app, ['.db-journal'])).toEqual([]);
}
