import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { LANGUAGES } from '../app/src/domain/languages';
import { catalogueFaults } from './catalogueFaults';

/** Compares every catalogue with the source's messages, and writes nothing. */
async function main(): Promise<void> {
  const [catalogues] = await getCatalogs(getConfig());
  const source = await catalogues?.collect();
  if (!catalogues || !source) throw new Error('The source’s messages could not be read.');

  for (const language of LANGUAGES) {
    for (const fault of catalogueFaults(source, (await catalogues.read(language)) ?? {})) {
      console.log(`${language}.po, ${fault}`);
      process.exitCode = 1;
    }
  }
  if (process.exitCode) console.log('Run `npm run messages`, then translate what it leaves empty.');
}

void main();
