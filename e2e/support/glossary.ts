import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './app-driver';

/** Opens the glossary from any tab, and returns its search field. */
export async function openGlossary(page: Page, app: AppDriver, t: TFunction) {
  await app.openTab('More');
  await page.getByRole('button', { name: t('glossary.title') }).click();
  return page.getByRole('searchbox', { name: t('glossary.searchLabel') });
}
