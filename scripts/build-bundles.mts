/** Builds the release bundles, compiles them with Hermes and checks their content and size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import demoAccounts from '../dev/demo-accounts.json';
import {
  PLATFORMS,
  runReactNative,
  type Platform,
} from './react-native-cli.mts';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|scripts|server|test)\/|\.test\.tsx?$/;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: Platform, bundlePath: string): void {
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

function listDevelopmentModules(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
}

function listExposedAccounts(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath, 'utf8');
  return demoAccounts
    .filter(
      ({ email, password }) =>
        bundle.includes(email) || bundle.includes(password),
    )
    .map(({ email }) => email);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function listViolations(bundlePath: string): string[] {
  const isOversized = statSync(bundlePath).size > MAX_BUNDLE_BYTES;
  return [
    ...listDevelopmentModules(bundlePath).map(
      source => `contains the development module ${source}`,
    ),
    ...listExposedAccounts(bundlePath).map(
      email => `contains the demo account ${email}`,
    ),
    ...(isOversized ? [`exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`] : []),
  ];
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeSize = formatMegabytes(statSync(bytecodePath).size);
  console.log(
    `${platform}: ${bundleSize} JavaScript, ${bytecodeSize} Hermes bytecode`,
  );

  for (const violation of listViolations(bundlePath)) {
    console.error(`${bundlePath} ${violation}`);
    process.exitCode = 1;
  }
}
