import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

import { launchOptions } from './environment';
import { deviceScaleFactor } from './screenshot-variants';

const SHEET_WIDTH = 1640;
const SCREENSHOTS_PER_SHEET = 8;

function renderSheet(filePaths: string[]) {
  const figures = filePaths.map(
    filePath => `
      <figure style="margin: 0">
        <figcaption>${path.basename(filePath, '.png')}</figcaption>
        <img srcset="data:image/png;base64,${readFileSync(filePath, 'base64')} ${deviceScaleFactor}x">
      </figure>`,
  );
  return `
    <body style="display: flex; flex-wrap: wrap; gap: 16px; margin: 16px; background: #777; color: #fff; font: 16px/24px sans-serif">
      ${figures.join('')}
    </body>`;
}

/** Puts the screenshots of each scenario file and variant side by side, for review. */
export default class ContactSheetReporter implements Reporter {
  private readonly filePathsBySheet = new Map<string, string[]>();

  printsToStdio() {
    return false;
  }

  onTestEnd(_test: TestCase, { annotations }: TestResult) {
    for (const { type, description: filePath } of annotations) {
      if (type === 'screenshot') {
        const sheetName = path.dirname(filePath);
        this.filePathsBySheet.set(sheetName, [
          ...(this.filePathsBySheet.get(sheetName) ?? []),
          filePath,
        ]);
      }
    }
  }

  async onEnd() {
    if (this.filePathsBySheet.size === 0) {
      return;
    }
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage({
      viewport: { width: SHEET_WIDTH, height: 1 },
    });
    for (const [sheetName, filePaths] of this.filePathsBySheet) {
      for (
        let index = 0;
        index < filePaths.length;
        index += SCREENSHOTS_PER_SHEET
      ) {
        const sheetPath = `${sheetName}-sheet-${index / SCREENSHOTS_PER_SHEET + 1}.png`;
        await page.setContent(
          renderSheet(filePaths.slice(index, index + SCREENSHOTS_PER_SHEET)),
        );
        await page.screenshot({ path: sheetPath, fullPage: true });
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}
