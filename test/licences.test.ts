import manifest from '../app/package.json';
import { licenceList } from '../scripts/libraries';
import listed from '@/features/settings/about/licences.json';

test('the licences are those of the app’s dependencies now (if not, run `npm run licences`)', () => {
  expect(listed).toEqual(licenceList());
  const names = listed.libraries.map(({ name }) => name);
  expect(Object.keys(manifest.dependencies).filter((name) => !names.includes(name))).toEqual([
    'expo-dev-client',
  ]);
});
