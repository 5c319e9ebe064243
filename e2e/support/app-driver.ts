import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getField } from './locators';

type TabName = 'Search' | 'Map' | 'Watchlist' | 'MySeminars' | 'More';

/** The steps that many tests share, in the page's language. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Takes effect at the next launch. */
  async setPermission(
    name: 'camera' | 'location' | 'notifications' | 'calendar',
    status: 'granted' | 'denied',
  ) {
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [`preview.permission.${name}`, status],
    );
  }

  async launch() {
    await this.page.goto('/');
    await expect(this.getTab('Search')).toBeVisible();
  }

  async openTab(name: TabName) {
    await this.getTab(name).click();
  }

  /** Restarts the app with the seminar's deep link. A sign-in survives the restart. */
  async openSeminar(code: string) {
    await this.page.goto(`/?link=gremio://seminars/${code}`);
  }

  /** Launches the app, signs in, and ends on the More tab. */
  async signIn(credentials: { email: string; password: string }) {
    await this.launch();
    await this.openTab('More');
    await this.getSignInButton().click();
    await this.submitSignInForm(credentials);
  }

  async submitSignInForm({
    email,
    password,
  }: {
    email: string;
    password: string;
  }) {
    const passwordField = getField(this.page, this.t('auth.password'));
    await getField(this.page, this.t('auth.email')).fill(email);
    await passwordField.fill(password);
    await this.getSignInButton().click();
    await expect(passwordField).toBeHidden();
  }

  private getTab(name: TabName) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) });
  }

  private getSignInButton() {
    return getButton(this.page, this.t('auth.signIn'));
  }
}
