import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline in `projectDirectory`, and returns its standard output. */
export function runExpo(projectDirectory: string, cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'development', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
