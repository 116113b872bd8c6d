// Runs every test suite, even after one has failed, and prints the combined totals.
// With the argument `cluster`, it runs the tests of several instances and faults instead.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface TestRunner {
  args: string[];
  reportSchema: z.ZodType<TestCounts>;
}

const jestReportSchema = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number() })
  .transform(report => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'carnation-tests-'));
const reportFile = path.join(reportDirectory, 'report.json');

function createVitestRunner(configFile: string): TestRunner {
  const reportArgs = ['--reporter=default', '--reporter=json', `--outputFile=${reportFile}`];
  return {
    args: ['vitest', 'run', `--config=${configFile}`, ...reportArgs],
    reportSchema: jestReportSchema,
  };
}

const CLUSTER_RUNNERS = [createVitestRunner('vitest.cluster.config.mts')];
const RUNNERS: TestRunner[] = [
  createVitestRunner('vitest.config.mts'),
  { args: ['jest', '--json', `--outputFile=${reportFile}`], reportSchema: jestReportSchema },
  { args: ['playwright', 'test', '--reporter=list,json'], reportSchema: playwrightReportSchema },
];

function runSuite({ args, reportSchema }: TestRunner): TestCounts {
  rmSync(reportFile, { force: true });
  const { status } = spawnSync('npx', args, {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });
  const counts = existsSync(reportFile)
    ? reportSchema.parse(JSON.parse(readFileSync(reportFile, 'utf8')))
    : { passedCount: 0, failedCount: 0 };
  // A runner can fail outside any test, such as in a setup file. That counts as one failure.
  return status === 0 ? counts : { ...counts, failedCount: Math.max(1, counts.failedCount) };
}

const results = (process.argv[2] === 'cluster' ? CLUSTER_RUNNERS : RUNNERS).map(runSuite);
rmSync(reportDirectory, { recursive: true });

const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
