import { t } from '@lingui/core/macro';
import { infectionsWith } from '@/domain/clinic/tests';
import type { HealthProblems } from '@/domain/clinic/tests';
import { isInfection, isMethod } from '@/domain/health';
import type { Infection, Method } from '@/domain/health';
import type { TestResult, TestValues } from '@/domain/records';
import { formatList } from './lists';
import type { Words } from './words';

export const HEALTH_WORDS: Words<keyof HealthProblems> = {
  dayToCome: () => t`Choose today or an earlier day.`,
};

const METHOD_NAMES: Record<Method, () => string> = {
  condom: () => t`Condom`,
  'other barrier': () => t({ message: 'Other barrier', comment: 'A dental dam or a glove, say' }),
  PrEP: () => t({ message: 'PrEP', comment: 'HIV pre-exposure prophylaxis' }),
  'doxy-PEP': () => t({ message: 'Doxy-PEP', comment: 'Doxycycline post-exposure prophylaxis' }),
  pill: () => t({ message: 'Pill', context: 'contraception' }),
  IUD: () => t({ message: 'IUD', comment: 'Intrauterine device' }),
  'implant or injection': () => t({ message: 'Implant or injection', context: 'contraception' }),
  'ring or patch': () => t({ message: 'Ring or patch', context: 'contraception' }),
  withdrawal: () => t({ message: 'Withdrawal', context: 'contraception' }),
  'emergency contraception': () => t`Emergency contraception`,
};

const INFECTION_NAMES: Record<Infection, () => string> = {
  chlamydia: () => t`Chlamydia`,
  gonorrhoea: () => t`Gonorrhoea`,
  HIV: () => t`HIV`,
  syphilis: () => t`Syphilis`,
  'hepatitis B': () => t`Hepatitis B`,
  'hepatitis C': () => t`Hepatitis C`,
  herpes: () => t`Herpes`,
  HPV: () => t({ message: 'HPV', comment: 'Human papillomavirus' }),
  trichomoniasis: () => t`Trichomoniasis`,
  mycoplasma: () => t`Mycoplasma`,
};

/** The owner's own words stay as they were typed. */
export const methodName = (method: string): string => (isMethod(method) ? METHOD_NAMES[method]() : method);

/** The owner's own words stay as they were typed. */
export const infectionName = (infection: string): string =>
  isInfection(infection) ? INFECTION_NAMES[infection]() : infection;

export const resultName = (result: TestResult): string =>
  ({
    waiting: t({ message: 'Waiting', context: 'result of a medical test' }),
    negative: t({ message: 'Negative', context: 'result of a medical test' }),
    positive: t({ message: 'Positive', context: 'result of a medical test' }),
  })[result];

const RESULT_LINES: [TestResult, (infections: string) => string][] = [
  ['positive', (infections) => t`Positive: ${infections}`],
  ['waiting', (infections) => t`Waiting: ${infections}`],
  ['negative', (infections) => t`Negative: ${infections}`],
];

/** A line for each kind of result that a test has, the positive first. */
export function describeResults(test: Pick<TestValues, 'results'>): string {
  const lines = RESULT_LINES.flatMap(([result, line]) => {
    const names = infectionsWith(result, test).map(infectionName);
    return names.length > 0 ? [line(formatList(names))] : [];
  });
  return lines.join('\n') || t`No results recorded`;
}
