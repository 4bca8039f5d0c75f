import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

interface Library {
  name: string;
  /** Its SPDX name. */
  licence: string;
  /** The licence and notice files that it comes with. */
  text: string;
}

interface Locked {
  license?: string;
  dependencies?: Record<string, string>;
}

/** Expo and React Native list their compilers and command lines as dependencies, and none of that is in the app. */
const BUILD_TOOLS = new RegExp(
  `^(${[
    '@types/.*',
    '@babel/(?!runtime$).*',
    'babel-.*',
    '@expo/(cli|config.*|devtools|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config|schema-utils)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    'expo-(dev-client|modules-autolinking)',
    'metro-source-map|hermes-compiler|react-devtools-core|commander|tinyglobby|ws|xml2js|yargs',
  ].join('|')})$`,
);

const read = (file: string): string => readFileSync(file, 'utf8').replaceAll('\r', '').trim();

const noticesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map(({ name }) => read(`${folder}/${name}`));

/** expo-sqlite compiles it in, and its licence is only in its source. */
function sqlCipher(): Library {
  const source = read('node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c');
  const [notice] = /Copyright \(c\) [\d-]+, ZETETIC LLC[^]*?SUCH DAMAGE\./.exec(source)!;
  return { name: 'SQLCipher', licence: 'BSD-3-Clause', text: notice.replace(/^\*\* ?/gm, '') };
}

/** Every package that the app depends on, directly or not, as package-lock.json has it. */
function librariesOfApp(): Library[] {
  const locked: Record<string, Locked> = JSON.parse(read('package-lock.json')).packages;
  const found = new Map<string, Library>();
  const visited = new Set<string>();

  function folderOf(name: string, from: string): string | undefined {
    const folder = from === '.' ? `node_modules/${name}` : `${from}/node_modules/${name}`;
    if (folder in locked) return folder;
    return from === '.' ? undefined : folderOf(name, dirname(from));
  }

  function visit(from: string): void {
    for (const name of Object.keys(locked[from]!.dependencies ?? {})) {
      const folder = folderOf(name, from);
      if (!folder || visited.has(folder) || BUILD_TOOLS.test(name)) continue;
      visited.add(folder);
      const text = existsSync(folder) ? noticesIn(folder).join('\n\n') : '';
      if (!found.has(name)) found.set(name, { name, licence: locked[folder]!.license ?? '', text });
      visit(folder);
    }
  }

  visit('app');
  return [...found.values(), sqlCipher()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Most licences share most paragraphs, so each is stored once and named by its number. */
export function licenceList(): { paragraphs: string[]; libraries: object[] } {
  const numbers = new Map<string, number>();
  const numberOf = (paragraph: string): number =>
    numbers.get(paragraph) ?? numbers.set(paragraph, numbers.size).size - 1;
  const libraries = librariesOfApp().map(({ name, licence, text }) => ({
    name,
    licence,
    text: text
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .map(numberOf),
  }));
  return { libraries, paragraphs: [...numbers.keys()] };
}
