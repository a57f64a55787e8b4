// Usage: npm test [-- JEST_ARGUMENTS | -- --browser PLAYWRIGHT_ARGUMENTS]
import { mkdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { isFirebaseCliInstalled, runWithBackend } from './backend/startBackend';
import { runWithPreviewServer } from './previewServer';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

type Env = Record<string, string>;

const REPORT_DIRECTORY = path.resolve('.cache/test-reports');
const RUNNER_TIMEOUT_MS = 25 * 60_000;
const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Runs a test runner and reads its JSON report. A failed runner counts as at least one failure. */
async function runRunner<Report>(
  [command, ...commandArguments]: [string, ...string[]],
  env: Env,
  reportPath: string,
  countTests: (report: Report) => TestCounts,
): Promise<TestCounts> {
  const result = await execa(command, commandArguments, {
    env,
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
    timeout: RUNNER_TIMEOUT_MS,
  });
  const reportJson = await readFile(reportPath, 'utf8').catch(() => null);
  if (reportJson === null) {
    console.error(`${command} wrote no report. ${result.shortMessage}`);
    return { passedCount: 0, failedCount: 1 };
  }
  const { passedCount, failedCount } = countTests(JSON.parse(reportJson));
  return { passedCount, failedCount: Math.max(failedCount, result.failed ? 1 : 0) };
}

function runJest(env: Env, jestArguments: string[]): Promise<TestCounts> {
  const reportPath = path.join(REPORT_DIRECTORY, 'jest.json');
  const options = [
    `--maxWorkers=${WORKER_COUNT}`,
    '--forceExit',
    '--json',
    `--outputFile=${reportPath}`,
  ];
  return runRunner<
    Record<'numPassedTests' | 'numFailedTests' | 'numRuntimeErrorTestSuites', number>
  >(['jest', ...options, ...jestArguments], env, reportPath, (report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));
}

async function runPlaywright(env: Env, playwrightArguments: string[]): Promise<TestCounts> {
  const reportPath = path.join(REPORT_DIRECTORY, 'playwright.json');
  const options = ['--project=browser', '--reporter=list,json', '--forbid-only'];
  try {
    return await runWithPreviewServer(env, (url) =>
      runRunner<{ stats: { expected: number; unexpected: number } }>(
        ['playwright', 'test', ...options, ...playwrightArguments],
        { ...env, PREVIEW_URL: url, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
        reportPath,
        ({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }),
      ),
    );
  } catch (error) {
    console.error(error);
    return { passedCount: 0, failedCount: 1 };
  }
}

async function runTests(env: Env): Promise<TestCounts[]> {
  const testArguments = process.argv.slice(2);
  if (testArguments[0] === '--browser') {
    return [await runPlaywright(env, testArguments.slice(1))];
  }
  if (testArguments.length > 0) {
    return [await runJest(env, testArguments)];
  }
  return [await runJest(env, []), await runPlaywright(env, [])];
}

if (!(await isFirebaseCliInstalled())) {
  console.error('npm test needs the Firebase CLI on PATH, and Java. See the README.');
  process.exit(1);
}
await rm(REPORT_DIRECTORY, { recursive: true, force: true });
await mkdir(REPORT_DIRECTORY, { recursive: true });

const results = await runWithBackend(runTests);
const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 && passedCount > 0 ? 0 : 1;
