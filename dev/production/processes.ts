import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import type { Environment } from '@carnation/server/core/config';
import { waitUntil } from '../server/waitUntil';

const START_TIMEOUT_MS = 90_000;

export interface ManagedProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  isRunning(): boolean;
  /** Rejects, with the output, if the process exits first. */
  waitUntilReady(isReady: (output: string) => boolean | Promise<boolean>): Promise<void>;
  /** Resolves to the exit code, which is null if `signal` ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Passes on no other variable, so that a developer's own settings cannot direct a test at a real service. */
function isolateEnvironment(environment: Environment): NodeJS.ProcessEnv {
  const variables: Environment = { PATH: process.env.PATH, HOME: process.env.HOME, ...environment };
  return variables as NodeJS.ProcessEnv;
}

/** Resolves to the standard output, and rejects unless the exit code is 0. */
export async function runCommand(
  command: string,
  args: string[],
  environment: Environment = {},
): Promise<string> {
  return (await promisify(execFile)(command, args, { env: isolateEnvironment(environment) }))
    .stdout;
}

export function startProcess(
  [command = '', ...args]: string[],
  environment: Environment = {},
): ManagedProcess {
  const child = spawn(command, args, { env: isolateEnvironment(environment) });
  let output = '';
  let isRunning = true;
  const appendOutput = (chunk: unknown): void => {
    output += String(chunk);
  };
  const killChild = (): boolean => child.kill('SIGKILL');
  child.on('error', appendOutput);
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  process.on('exit', killChild);
  const exitCode = new Promise<number | null>(resolve =>
    child.on('close', code => {
      isRunning = false;
      process.off('exit', killChild);
      resolve(code);
    }),
  );

  return {
    getOutput: () => output,
    isRunning: () => isRunning,
    async waitUntilReady(isReady) {
      const hasSettled = await waitUntil(
        command,
        () => !isRunning || isReady(output),
        START_TIMEOUT_MS,
      ).catch(() => false);
      if (!hasSettled || !isRunning) {
        killChild();
        throw new Error(`${command} did not start:\n${output.slice(-4000)}`);
      }
    },
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

const returnedPorts = new Set<number>();

/** Returns a port below the ephemeral range, so that no outgoing connection takes it during a restart. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  const isFree = await once(server, 'listening').then(
    () => !returnedPorts.has(port),
    () => false,
  );
  returnedPorts.add(port);
  await new Promise(resolve => server.close(resolve));
  return isFree ? port : findFreePort();
}
