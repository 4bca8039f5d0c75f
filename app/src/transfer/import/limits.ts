import { Refusal } from '@/domain/failure';

const MB = 1_000_000;

const MOST_MEGABYTES = { spreadsheet: 25, sheet: 150, contacts: 100, calendar: 100, health: 20_000 };

export type SizeLimit = keyof typeof MOST_MEGABYTES;

export type Counted = 'rows' | 'activities' | 'cards' | 'faults';

export const MOST_COLUMNS = 256;
/** How far down a table its header may be. */
export const MOST_TITLE_ROWS = 50;
const MOST_RECORDS = 200_000;
const MOST_CELLS = 15_000_000;

export function refuseIfLarger(size: number, kind: SizeLimit): void {
  const [mostMegabytes, megabytes] = [MOST_MEGABYTES[kind], Math.ceil(size / MB)];
  if (megabytes > mostMegabytes) throw new Refusal({ code: 'fileTooLarge', kind, mostMegabytes, megabytes });
}

export function refuseIfMore(count: number, counted: Counted): void {
  if (count > MOST_RECORDS) throw new Refusal({ code: 'tooManyRecords', counted, most: MOST_RECORDS });
}

export function refuseIfWider(columns: number): void {
  if (columns > MOST_COLUMNS) throw new Refusal({ code: 'tooManyColumns', most: MOST_COLUMNS });
}

/** Is told of a sheet's rows and cells as they are kept, before it is known which of them are its header. */
export function rowCounter(): (rows: number, cells: number) => void {
  let [allRows, allCells] = [0, 0];
  return (rows, cells) => {
    refuseIfMore((allRows += rows) - MOST_TITLE_ROWS, 'rows');
    if ((allCells += cells) > MOST_CELLS) throw new Refusal({ code: 'tooManyCells' });
  };
}
