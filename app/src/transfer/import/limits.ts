import { Refusal } from '@/domain/failure';

const MB = 1_000_000;

const LIMITS = {
  spreadsheet: { bytes: 25 * MB, what: 'A spreadsheet' },
  sheet: { bytes: 150 * MB, what: 'A workbook’s sheets, unpacked,' },
  contacts: { bytes: 100 * MB, what: 'A contacts file' },
  calendar: { bytes: 100 * MB, what: 'A calendar' },
  health: { bytes: 20_000 * MB, what: 'A Health export' },
} as const;

const MOST_RECORDS = 200_000;

export function refuseIfLarger(size: number, kind: keyof typeof LIMITS): void {
  const { bytes, what } = LIMITS[kind];
  if (size <= bytes) return;
  const inMegabytes = (count: number): string => `${Math.ceil(count / MB).toLocaleString('en')} MB`;
  throw new Refusal(
    `${what} can be up to ${inMegabytes(bytes)}, and this is ${inMegabytes(size)}. Export a smaller part.`,
  );
}

export function refuseIfMore(count: number, what: string): void {
  if (count <= MOST_RECORDS) return;
  throw new Refusal(
    `This file has more than ${MOST_RECORDS.toLocaleString('en')} ${what}. Export a smaller part.`,
  );
}
