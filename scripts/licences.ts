import { writeFileSync } from 'node:fs';
import { licenceList } from './libraries';

// Writes the list that About shows. It is kept in the repository, since a phone's build runs no script of ours.

const { libraries, paragraphs } = licenceList();
const lines = (items: unknown[]): string => items.map((item) => JSON.stringify(item)).join(',\n');

writeFileSync(
  'app/src/features/settings/about/licences.json',
  `{"libraries":[\n${lines(libraries)}\n],"paragraphs":[\n${lines(paragraphs)}\n]}\n`,
);
