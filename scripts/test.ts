import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { run } from './command';
import type { Outcome } from './command';
import { compileSqlite, installChromium } from './testTools';

interface Tally {
  passed: number;
  failed: number;
}

interface Stage {
  name: string;
  /** Part of `npm run test:quick`. */
  quick?: boolean;
  start(): Promise<Outcome>;
  /** Its tests, when it has some. Any other stage counts as one. */
  tally?(): Tally | undefined;
}

const REPORTS = '.cache/reports';
const cores = availableParallelism();
// Two stages run at a time, and each may use half of the cores.
const workers = Math.min(4, Math.ceil(cores / 2));

function readReport<T>(name: string): T | undefined {
  const file = `${REPORTS}/${name}.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
}

const jest = (...projects: string[]): Pick<Stage, 'start' | 'tally'> => ({
  async start() {
    await compileSqlite();
    const report = `--json --outputFile ${REPORTS}/${projects[0]}.json`;
    return run(`jest --ci --maxWorkers ${workers} ${report} --selectProjects ${projects.join(' ')}`);
  },
  tally() {
    const report = readReport<{ numPassedTests: number; numFailedTests: number }>(`${projects[0]}`);
    return report && { passed: report.numPassedTests, failed: report.numFailedTests };
  },
});

// The longest come first, so that the short ones fill the gaps.
const STAGES: Stage[] = [
  {
    name: 'Chromium tests',
    async start() {
      await installChromium();
      // Some of these tests read the app's files in Node.
      await Promise.all([compileSqlite(), run('tsx scripts/build.ts')]);
      process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = `${REPORTS}/chromium.json`;
      return run(`playwright test --workers ${workers} --reporter dot,json`);
    },
    tally() {
      const report = readReport<{ stats: { expected: number; unexpected: number } }>('chromium');
      return report && { passed: report.stats.expected, failed: report.stats.unexpected };
    },
  },
  { name: 'Screen tests, iOS and Android', ...jest('ios', 'android') },
  {
    name: 'Bundles, iOS and Android',
    start: () =>
      run(`expo export -p ios -p android --max-workers ${workers} --output-dir .cache/phones`, 'app'),
  },
  { name: 'Unit tests', quick: true, ...jest('unit') },
  { name: 'Types', quick: true, start: () => run('npm run --silent types') },
  { name: 'Lint', quick: true, start: () => run('npm run --silent lint') },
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
  const waiting = STAGES.filter((stage) => stage.quick || !process.argv.includes('--quick'));
  const total: Tally = { passed: 0, failed: 0 };

  async function lane(): Promise<void> {
    for (let stage = waiting.shift(); stage; stage = waiting.shift()) {
      const { passed, failed } = await runStage(stage);
      total.passed += passed;
      total.failed += failed;
    }
  }

  await Promise.all(cores > 1 ? [lane(), lane()] : [lane()]);
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed ? 1 : 0;
}

void main();
