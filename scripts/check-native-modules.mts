/** Checks the steps of a native build that need no SDK: autolinking and codegen. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../package.json';
import projectConfig from '../react-native.config.js';
import {
  PLATFORMS,
  runReactNative,
  type Platform,
} from './react-native-cli.mts';

const CODEGEN_DIRECTORY = 'build/codegen';

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> }
  >;
}

// react-native.config.js excludes a package by setting its platform to null.
const overrides: AutolinkingConfig['dependencies'] = projectConfig.dependencies;

function listNativePackages(platform: Platform): string[] {
  return Object.keys(packageManifest.dependencies).filter(
    name =>
      existsSync(path.join('node_modules', name, 'android')) &&
      name !== 'react-native' &&
      overrides[name]?.platforms[platform] !== null,
  );
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(
    runReactNative('config', `--platform=${platform}`),
  );
  assert.ok(
    config.project[platform],
    `No native project found in ${platform}/`,
  );

  const nativePackages = listNativePackages(platform);
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.equal(
    unlinkedPackages.length,
    0,
    `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
  );
  console.log(`${platform}: ${nativePackages.length} packages autolinked`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );

  const headerCount = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(name => name.endsWith('.h')).length;
  assert.ok(headerCount > 0, `Codegen wrote no header to ${outputDirectory}`);
  console.log(`${platform}: ${headerCount} headers generated`);
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
