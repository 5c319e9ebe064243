import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PASSWORD } from './builders';
import { apiUrl } from './environment';
import { getButton, getField } from './locators';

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
      await getField(page, t('auth.password')).fill(PASSWORD);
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

/** Completes all four steps of the open registration form. */
export async function submitRegistration(
  page: Page,
  t: TFunction,
  email: string,
) {
  const steps = createRegistrationSteps(page, t);
  await steps.enterLogin(email);
  await steps.enterContact();
  await steps.enterWorkplace();
  await steps.pressNext();
  await steps.acceptTerms();
}

/** Waits for a mail to `address` with a link to `path`, and opens the link in a new page. */
export async function openMailedLink(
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
  const linkPage = await page.context().newPage();
  await linkPage.goto(link);
  return linkPage;
}

/** Confirms `address` through its English verification mail, and returns to the app. */
export async function verifyEmailAddress(page: Page, address: string) {
  const linkPage = await openMailedLink(page, address, '/auth/verify');
  await getButton(linkPage, 'Confirm address').click();
  await expect(getButton(linkPage, 'Confirm address')).toBeHidden();
  await linkPage.close();
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
