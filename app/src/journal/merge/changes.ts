import type { ImportMarks, Stamps } from '../tables';

/** What a merge does to one table. */
export interface Changes<Row> {
  added: Row[];
  updated: Row[];
  removedIds: string[];
}

export const noChanges = <Row>(): Changes<Row> => ({ added: [], updated: [], removedIds: [] });

/** How the two sides' people, or their tags, come together. */
export interface Union<Row> extends Changes<Row> {
  /** The id after the merge, for each of the backup's. */
  idOf: Map<string, string>;
  /** For each record here that becomes one with another, that other's id. */
  successorOf: Map<string, string>;
}

export const emptyUnion = <Row>(): Union<Row> => ({
  ...noChanges(),
  idOf: new Map(),
  successorOf: new Map(),
});

/** Whether a record is still just as an import made it, and so holds nothing that its file does not. */
export const isAsImported = (row: Stamps & Pick<ImportMarks, 'importId'>): boolean =>
  row.importId !== null && row.updatedAt === row.createdAt;
