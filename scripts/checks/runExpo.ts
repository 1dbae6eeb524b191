import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and throws if it fails. */
export function runExpo(cliArguments: string[]): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}
