import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../src/i18n/i18n';
import type { Language } from '../../src/i18n/language';
import { AppDriver } from './app-driver';
import {
  createAccount,
  createBooking,
  createSeminar,
  type Fields,
} from './builders';
import { connectToDatabase, type RunSql } from './database';

// Chromium logs every refused or failed request, also those that the app handles.
// Status 500 is always a fault.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource(?!.*status of 500)|WebSocket connection to)/;

interface BookingScenario {
  account: Awaited<ReturnType<typeof createAccount>>;
  seminar: Awaited<ReturnType<typeof createSeminar>>;
  booking: Awaited<ReturnType<typeof createBooking>>;
}

interface Fixtures {
  app: AppDriver;
  language: Language;
  t: TFunction;
  /** Runs a statement as the back office would, and returns its rows. */
  sql: RunSql;
  createAccount: (overrides?: Fields) => ReturnType<typeof createAccount>;
  createSeminar: (overrides?: Fields) => ReturnType<typeof createSeminar>;
  createBooking: (
    fields: Parameters<typeof createBooking>[1],
  ) => ReturnType<typeof createBooking>;
  /** Creates an account, a seminar and their booking from the overrides, and signs in. */
  signInWithBooking: (overrides?: {
    account?: Fields;
    seminar?: Fields;
    status?: string;
  }) => Promise<BookingScenario>;
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const errors: string[] = [];
    context.on('weberror', webError =>
      errors.push(String(webError.error().stack)),
    );
    context.on('console', message => {
      if (
        message.type() === 'error' &&
        !NETWORK_LOG_PATTERN.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await provide(context);
    expect(errors, 'console and page errors').toEqual([]);
  },

  sql: [
    async ({}, provide) => {
      const client = await connectToDatabase();
      // Every test has the same client address, so their attempts would add up.
      await client.query('DELETE FROM rate_limit');
      await provide(
        async (statement, values) =>
          (await client.query(statement, values)).rows,
      );
      await client.end();
    },
    { auto: true },
  ],

  language: ({ locale }, provide) =>
    provide(new Intl.Locale(locale).language as Language),
  t: ({ language }, provide) => provide(createI18n(language).t),
  app: ({ page, t }, provide) => provide(new AppDriver(page, t)),
  createAccount: ({ sql, request, language }, provide) =>
    provide(overrides =>
      createAccount(sql, request, { language, ...overrides }),
    ),
  createSeminar: ({ sql }, provide) =>
    provide(overrides => createSeminar(sql, overrides)),
  createBooking: ({ sql }, provide) =>
    provide(fields => createBooking(sql, fields)),
  signInWithBooking: ({ app, sql, request, language }, provide) =>
    provide(async ({ status = 'reserved', ...overrides } = {}) => {
      const account = await createAccount(sql, request, {
        language,
        ...overrides.account,
      });
      const seminar = await createSeminar(sql, overrides.seminar);
      const booking = await createBooking(sql, { account, seminar, status });
      await app.signIn(account);
      return { account, seminar, booking };
    }),
});

export { expect };
