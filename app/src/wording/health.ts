import { t } from '@lingui/core/macro';
import { isInfection, isMethod } from '@/domain/health';
import type { Infection, Method } from '@/domain/health';
import type { TestResult } from '@/domain/records';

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
