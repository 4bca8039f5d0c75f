import type { Fields } from '@/domain/fields';
import type { SqlRunner } from '@/platform/database/driver';
import { batchesOf } from './batches';
import { searchTextOf } from './rows';
import { columnsOf, fromStored, TABLE_NAMES, TABLES } from './tables';

/** Folds every record's text again, since a new version may fold it differently. */
export async function refreshSearchText(db: SqlRunner): Promise<void> {
  for (const table of TABLE_NAMES.filter((name) => 'searchText' in columnsOf(name))) {
    const fields: Fields = TABLES[table].values;
    for await (const rows of batchesOf(db, table, `searchText, ${Object.keys(fields)}`)) {
      const changes = rows.flatMap((row) => {
        const searchText = searchTextOf(table, fromStored(fields, row) as never);
        return searchText === row.searchText ? [] : [[searchText, row.position!]];
      });
      await db.run([[`update ${table} set searchText = ? where rowid = ?`, changes]]);
    }
  }
}
