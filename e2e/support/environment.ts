import { execFileSync } from 'node:child_process';

// The defaults differ from those of `npm run dev`, so both can run at once.
export const apiPort = process.env.PORT ?? '8001';
export const previewPort = process.env.PREVIEW_PORT ?? '5174';
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const previewUrl = `http://127.0.0.1:${previewPort}`;

/** Each run resets its database, so it takes only the server from DATABASE_URL. */
function buildDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${process.env.E2E_DATABASE_NAME ?? `gremio_e2e_${apiPort}`}`;
  return url.href;
}

export const databaseUrl = buildDatabaseUrl();

function findChromium() {
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
}

// Playwright itself disables background networking, component updates and sync.
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
