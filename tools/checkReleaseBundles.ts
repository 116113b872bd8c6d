/**
 * Runs the steps of a release build that need no phone SDK: Metro, the Hermes compiler and React
 * Native's codegen. Fails if a bundle contains a module or an asset from dev/.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevSources } from './findDevSources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/.cache/release-check');
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://release-check.invalid',
      // Metro caches inlined variables. A separate cache keeps this URL out of real builds.
      TMPDIR: OUTPUT_DIRECTORY,
      TEMP: OUTPUT_DIRECTORY,
    },
  });
}

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devSources = findDevSources(sources);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devSources.join(', ')}`);
  }

  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`;
  runCommand(path.join(PROJECT_ROOT, compilerPath), [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, none from dev/, ${sizeMb} MB of bytecode`);
}

function checkCodegen(): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', PROJECT_ROOT, '--targetPlatform', 'all'],
    ...['--outputPath', path.join(OUTPUT_DIRECTORY, 'codegen')],
  ]);
  console.log('codegen: generated the native interfaces for android and ios');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
checkCodegen();
