import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access and returns its standard output. */
export function runExpo(...cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf-8',
  });
}
