import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the command's standard output, and throws if it exits with an error. */
export function runReactNative(...commandArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
