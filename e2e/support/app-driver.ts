import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

type TabName = 'Search' | 'Map' | 'Watchlist' | 'MySeminars' | 'More';

/** The steps that many tests share, in the page's language. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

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
    const passwordField = this.page.getByLabel(this.t('auth.password'), {
      exact: true,
    });
    await this.page
      .getByRole('textbox', { name: this.t('auth.email'), exact: true })
      .fill(email);
    await passwordField.fill(password);
    await this.getSignInButton().click();
    await expect(passwordField).toBeHidden();
  }

  private getTab(name: TabName) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) });
  }

  private getSignInButton() {
    return this.page.getByRole('button', {
      name: this.t('auth.signIn'),
      exact: true,
    });
  }
}
