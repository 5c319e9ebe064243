import { defineConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  databaseUrl,
  launchOptions,
  previewPort,
  previewUrl,
} from './e2e/support/environment';
import {
  deviceScaleFactor,
  selectedLanguages,
} from './e2e/support/screenshot-variants';

const LOCALES = { en: 'en-GB', de: 'de-DE' };

const serverOptions = {
  env: { DATABASE_URL: databaseUrl, PORT: apiPort, PREVIEW_PORT: previewPort },
  reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
  timeout: 300_000,
};

export default defineConfig({
  outputDir: `test-results/${previewPort}`,
  forbidOnly: Boolean(process.env.CI),
  // All tests share one database and one client address.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['./e2e/support/contact-sheet-reporter.ts']],
  use: {
    baseURL: previewUrl,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: LOCALES.en,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...selectedLanguages.map(language => ({
      name: `screenshots-${language}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      timeout: 600_000,
      use: {
        locale: LOCALES[language],
        deviceScaleFactor,
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'server',
      command:
        'scripts/run-python.sh -m dev --no-auto-confirm --reset --log-level warning',
      url: `${apiUrl}/health`,
    },
    {
      ...serverOptions,
      name: 'preview',
      command:
        'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
      url: previewUrl,
    },
  ],
});
