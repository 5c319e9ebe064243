import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from './fixtures';
import { outputDirectory, selectedVariants } from './screenshot-variants';

// A spinner or skeleton never stops, so the wait for a still image is bounded.
const MAX_SCREENSHOT_ATTEMPTS = 5;

interface CaptureOptions {
  /** Shows more of a long screen. */
  height?: number;
  /** Otherwise a toast from an earlier step has to disappear first. */
  showsToast?: boolean;
}

/** Saves the current state in each selected variant. */
type CaptureScreen = (
  stateName: string,
  options?: CaptureOptions,
) => Promise<void>;

async function saveStableScreenshot(page: Page, filePath: string) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode saves opening a second page for each analysis.
    .setLegacyMode()
    // The rule is about scrolling by keyboard in a browser; a phone's scroll view needs no tab stop.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async (
    { page, language, viewport: defaultViewport },
    provide,
    testInfo,
  ) => {
    const scenarioName = path.basename(testInfo.file, '.shots.ts');
    const variants = selectedVariants.filter(
      variant => variant.language === language,
    );

    await provide(async (stateName, { height, showsToast } = {}) => {
      if (!showsToast) {
        await expect(page.getByRole('status')).toBeHidden();
      }
      // A phone has no pointer that could hover.
      await page.mouse.move(0, 0);
      for (const { name, colorScheme, viewport } of variants) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({
          ...viewport,
          height: height ?? viewport.height,
        });

        const filePath = path.join(
          outputDirectory,
          scenarioName,
          name,
          `${stateName}.png`,
        );
        await saveStableScreenshot(page, filePath);
        testInfo.annotations.push({
          type: 'screenshot',
          description: filePath,
        });
        expect
          .soft(
            await listSeriousViolations(page),
            `axe violations in ${filePath}`,
          )
          .toEqual([]);
      }
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(defaultViewport);
    });
  },
});

export { expect };
