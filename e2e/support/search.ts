import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** The steps of the Search tab, in the page's language. */
export class SearchDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async openFilter(filter: 'topic' | 'locations' | 'dates') {
    const name = this.t(`search.${filter}.name`);
    await this.page
      .getByRole('button', { name: new RegExp(`^${name}: `) })
      .click();
  }

  async closeFilter() {
    await this.page
      .getByRole('button', { name: this.t('common.close') })
      .click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async selectTopic(name: string) {
    await this.openFilter('topic');
    await this.page.getByRole('radio', { name, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async selectCities(cities: string[]) {
    await this.openFilter('locations');
    for (const city of cities) {
      await this.page.getByRole('checkbox', { name: city }).click();
    }
    await this.closeFilter();
  }

  async selectNextMonths(count: number) {
    await this.openFilter('dates');
    await this.page
      .getByRole('radio', { name: this.t('search.dates.preset', { count }) })
      .click();
    await this.closeFilter();
  }

  async searchFor(text: string) {
    const field = this.page.getByRole('searchbox', {
      name: this.t('search.placeholder'),
    });
    await field.fill(text);
    await field.press('Enter');
  }

  /** Finds the seminar by its code and presses its bookmark. */
  async watchSeminar(code: string) {
    await this.searchFor(code);
    await expect(
      this.page.getByText(this.t('search.foundByCode', { code })),
    ).toBeVisible();
    await this.page
      .getByRole('button', {
        name: this.t('watchlist.addSeminar', { title: '' }),
      })
      .click();
  }
}
