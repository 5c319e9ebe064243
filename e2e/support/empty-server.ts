import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { apiUrl, databaseUrl, previewUrl } from './environment';
import { test as base, expect } from './fixtures';

const PYTHON_PATH = 'scripts/run-python.sh';
const START_TIMEOUT_MS = 60_000;

interface EmptyServer {
  url: string;
  /** Runs `gremio` on the server's database, and returns its standard output. */
  runCommand: (...commandArguments: string[]) => Promise<string>;
}

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Adds a second API server with an empty database, and points the page at it. */
export const test = base.extend<{ emptyServer: EmptyServer }>({
  emptyServer: async ({ page, request }, provide) => {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const emptyDatabaseUrl = new URL(databaseUrl);
    emptyDatabaseUrl.pathname += '_empty';
    const env = {
      ...process.env,
      DATABASE_URL: emptyDatabaseUrl.href,
      PUBLIC_BASE_URL: url,
      PORT: String(port),
    };
    const server = spawn(
      PYTHON_PATH,
      ['-m', 'dev', '--reset', '--no-seed', '--no-auto-confirm'],
      { env, stdio: 'ignore' },
    );
    const exit = once(server, 'exit');

    // The build has the shared server's address compiled in.
    await page.route(`${previewUrl}/**/*.js`, async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(apiUrl, url);
      await route.fulfill({ response, body });
    });

    async function runCommand(...commandArguments: string[]) {
      const { stdout } = await promisify(execFile)(
        PYTHON_PATH,
        ['-m', 'gremio.back_office', ...commandArguments],
        { env },
      );
      return stdout;
    }

    try {
      await expect(async () => {
        await expect(await request.get(`${url}/health`)).toBeOK();
      }).toPass({ timeout: START_TIMEOUT_MS });
      await provide({ url, runCommand });
    } finally {
      server.kill();
      await exit;
    }
  },
});
