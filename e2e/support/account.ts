import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { apiUrl } from './environment';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function openProfile(page: Page, t: TFunction) {
  return page
    .getByRole('button', { name: new RegExp(`^${t('profile.title')}`) })
    .click();
}

/** Returns a function for each step of the registration, which fills it in and presses its button. */
export function createRegistrationSteps(page: Page, t: TFunction) {
  const pressNext = () => getButton(page, t('auth.register.next')).click();
  return {
    async enterLogin(email: string) {
      await getField(page, t('auth.email')).fill(email);
      await getField(page, t('auth.password')).fill('correct-horse-42');
      await pressNext();
    },
    async enterContact() {
      await getField(page, t('auth.firstName')).fill('Ayşe');
      await getField(page, t('auth.lastName')).fill('Şahin');
      await getField(page, t('auth.phone')).fill('+49 (221) 12 34-56');
      await pressNext();
    },
    async enterWorkplace(postcode = '50667') {
      await getField(page, t('auth.employer')).fill('Beispiel Logistik GmbH');
      await page
        .getByRole('radio', { name: t('common.roles.worksCouncil') })
        .click();
      await getField(page, t('auth.companyPostcode')).fill(postcode);
    },
    pressNext,
    async acceptTerms() {
      await page.getByRole('checkbox').click();
      await getButton(page, t('auth.createAccount')).click();
    },
  };
}

/** Waits for a mail to `address` with a link to `path`, and returns the link. */
export async function waitForMailedLink(
  page: Page,
  address: string,
  path: string,
) {
  let link = '';
  await expect(async () => {
    const response = await page.request.get(`${apiUrl}/dev/mailbox`, {
      params: { to: address },
    });
    const mails: { text: string }[] = await response.json();
    const words = mails.flatMap(mail => mail.text.split(/\s/));
    link = words.find(word => word.includes(`${path}?`)) ?? '';
    expect(link).not.toBe('');
  }).toPass({ timeout: 20_000 });
  return link;
}
