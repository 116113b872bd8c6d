import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

interface ExpoCliOptions {
  stdio: StdioOptions;
  env?: Record<string, string>;
}

/** Runs the Expo CLI on the dev workspace, without network access or telemetry. */
export function spawnExpoCli(args: string[], { stdio, env }: ExpoCliOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
