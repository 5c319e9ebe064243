import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Locates the seminar's card in a list, including its chips. */
export function getSeminarCard(page: Page, seminar: { title: string }) {
  // A notification and the bookmark have the title in their names, but not as an element.
  return page
    .getByRole('button')
    .filter({ has: page.getByText(seminar.title, { exact: true }) });
}

export function getOfflineNotice(page: Page) {
  return page
    .getByText('You are offline', { exact: true })
    .filter({ visible: true })
    .first();
}

export function getFirstPdfPage(page: Page) {
  return page.getByRole('img', { name: 'PDF page 1' });
}

/** Locates the banner with which the preview represents a part of the operating system. */
export function getSystemBanner(
  page: Page,
  name: 'Notification' | 'Share sheet' | 'Maps' | 'Browser',
) {
  return page.getByRole('status', { name, exact: true });
}
