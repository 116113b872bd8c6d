import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORIES = ['.', 'android', 'apple', 'ios', 'ReactAndroid', 'third-party-podspecs'];
const BUILD_FILE_PATTERN = /^build\.gradle(\.kts)?$|\.podspec$/;

/** The first group is a Maven group id, a version catalogue alias, a pod or a Swift package. */
const DEPENDENCY_PATTERNS = [
  /^\s*(?:api|implementation|runtimeOnly)\b.*?["'](\w[\w.-]*):[\w-]/gm,
  /^\s*(?:api|implementation)\(group: ["']([\w.-]+)/gm,
  /^\s*(?:api|implementation)\((libs\.\w+)/gm,
  /^\s*\w+(?:\.ios)?\.dependency\(? ?["']([\w-]+)/gm,
  /^\s*product_name: ["']([\w-]+)/gm,
];

function listBuildFiles(): string[] {
  const lockfile: { packages: Record<string, { dev?: boolean }> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Object.entries(lockfile.packages)
    .filter(([packageDirectory, { dev }]) => packageDirectory.startsWith('node_modules/') && !dev)
    .flatMap(([packageDirectory]) =>
      BUILD_DIRECTORIES.map(name => path.join(packageDirectory, name)),
    )
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory)
        .filter(fileName => BUILD_FILE_PATTERN.test(fileName))
        .map(fileName => path.join(directory, fileName)),
    );
}

/** Lists the dependencies that the Gradle scripts and podspecs of the installed packages declare. */
export function listNativeDependencies(): string[] {
  const dependencyIds = listBuildFiles().flatMap(filePath => {
    const script = readFileSync(filePath, 'utf8');
    return DEPENDENCY_PATTERNS.flatMap(pattern => [...script.matchAll(pattern)]).flatMap(
      match => match[1] ?? [],
    );
  });
  return [...new Set(dependencyIds)].sort();
}
