import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { run } from './command';
import type { Outcome } from './command';
import { checkPhoneBundles } from './phoneBundles';
import { schedule } from './schedule';
import type { Job } from './schedule';
import { compileSqlite, installChromium } from './testTools';

interface Tally {
  passed: number;
  failed: number;
}

interface Stage extends Job {
  /** Part of `npm run test:quick`. */
  quick?: boolean;
  start(): Promise<Outcome>;
  /** Its tests, when it has some. Any other stage counts as one. */
  tally?(): Tally | undefined;
}

const REPORTS = '.cache/reports';
// More would add memory, and little speed.
const cores = Math.min(8, availableParallelism());
const isQuick = process.argv.includes('--quick');
// The browser has half of the work. A further Jest worker loads everything again, so it pays only on idle cores.
const browserCores = Math.ceil(cores / 2);
const jestCores = Math.ceil(cores / (isQuick ? 2 : 4));

function readReport<T>(name: string): T | undefined {
  const file = `${REPORTS}/${name}.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
}

const SQLITE = 'SQLite for Node';
const WEB_APP = 'Web app';

const jest = (project: string, options = ''): Pick<Stage, 'cores' | 'needs' | 'start' | 'tally'> => ({
  cores: jestCores,
  needs: [SQLITE],
  start: () =>
    run(
      `jest --ci --maxWorkers ${jestCores} --json --outputFile ${REPORTS}/${project}.json ${options} --selectProjects ${project}`,
    ),
  tally() {
    const report = readReport<{ numPassedTests: number; numFailedTests: number }>(project);
    return report && { passed: report.numPassedTests, failed: report.numFailedTests };
  },
});

// What others wait for comes first, then the longest, so that the short ones fill the gaps.
const STAGES: Stage[] = [
  {
    name: SQLITE,
    quick: true,
    start: () => compileSqlite({ quick: true }).then(() => ({ ok: true, output: '' })),
  },
  {
    name: WEB_APP,
    cores: browserCores,
    start: () => Promise.all([run('tsx scripts/build.ts'), installChromium()]).then(([built]) => built),
  },
  {
    name: 'Chromium tests',
    cores: browserCores,
    // Some of these tests read the app's files in Node.
    needs: [SQLITE, WEB_APP],
    start() {
      process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = `${REPORTS}/chromium.json`;
      return run(`playwright test --workers ${browserCores} --reporter dot,json`);
    },
    tally() {
      const report = readReport<{ stats: { expected: number; unexpected: number } }>('chromium');
      return report && { passed: report.stats.expected, failed: report.stats.unexpected };
    },
  },
  { name: 'Screen tests, iOS', ...jest('ios') },
  { name: 'Unit tests', quick: true, ...jest('unit') },
  { name: 'Bundles, iOS and Android', start: checkPhoneBundles },
  { name: 'Lint', quick: true, start: () => run('npm run --silent lint') },
  { name: 'Screen tests, where Android differs', ...jest('android', '--testNamePattern "[[]platform]"') },
  { name: 'Types', quick: true, start: () => run('npm run --silent types') },
  { name: "Formats and query plans, on the phone's SQLCipher", ...jest('sqlcipher') },
  { name: 'Messages', quick: true, start: () => run('tsx scripts/checkMessages.ts') },
  { name: 'Unused code', start: () => run('npm run --silent unused') },
];

async function runStage(stage: Stage): Promise<Tally> {
  const started = Date.now();
  const { ok, output } = await stage.start().catch((error: Error) => ({ ok: false, output: error.message }));
  const { passed, failed } = stage.tally?.() ?? { passed: Number(ok), failed: 0 };
  const seconds = Math.round((Date.now() - started) / 1000);
  if (!ok) console.log(output);
  console.log(
    `${ok ? 'ok    ' : 'FAILED'} ${stage.name} (${stage.tally ? `${passed + failed} tests, ` : ''}${seconds} s)`,
  );
  // A stage can fail with no failed test, as when a test file does not load.
  return { passed, failed: ok ? failed : Math.max(failed, 1) };
}

async function main(): Promise<void> {
  rmSync(REPORTS, { recursive: true, force: true });
  mkdirSync(REPORTS, { recursive: true });
  const stages = STAGES.filter((stage) => stage.quick || !isQuick);
  const total: Tally = { passed: 0, failed: 0 };

  await schedule(stages, cores, async (stage) => {
    const { passed, failed } = await runStage(stage);
    total.passed += passed;
    total.failed += failed;
  });

  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed ? 1 : 0;
}

void main();
