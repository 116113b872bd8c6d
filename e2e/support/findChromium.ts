import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first: a full browser renders a window for each test, even headless. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      candidate => existsSync(candidate),
    );
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions() {
  // The map needs WebGL, which a machine without a GPU renders in software.
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] };
}
