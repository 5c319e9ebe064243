import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses `control` and returns the file that the preview downloads instead of sharing it. */
export async function downloadFile(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
