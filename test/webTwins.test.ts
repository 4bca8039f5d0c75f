import ts from 'typescript';
import { filesAt } from '../scripts/files';

const parse = (file) => ts.createSourceFile(file, ts.sys.readFile(file), ts.ScriptTarget.Latest);

/** The names of the values that a file exports. */
function exportsOf(file) {
  return parse(file).statements.flatMap((statement) => {
    if (ts.isExportDeclaration(statement))
      return statement.isTypeOnly
        ? []
        : (statement.exportClause?.elements.map(({ name }) => name.text) ?? []);
    if (!statement.modifiers?.some(({ kind }) => kind === ts.SyntaxKind.ExportKeyword)) return [];
    if (ts.isVariableStatement(statement))
      return statement.declarationList.declarations.map(({ name }) => name.text);
    return ts.isFunctionDeclaration(statement) || ts.isClassDeclaration(statement)
      ? [statement.name.text]
      : [];
  });
}

// Imported only by files that a browser never loads.
const PHONE_ONLY = ['openPhoneDriver', 'saveCachedFile', 'isNeededByPick', 'rescueInterruptedPick'];

// The compiler checks every import against the phone's file, so a name that its twin lacks fails only in a browser.
test("a browser's twin exports all that the phone's file does", () => {
  const files = filesAt('app/src');
  const missing = files.flatMap((file) => {
    const twin = files.find(
      (other) => other.replace(/\.web\.tsx?$/, '') === file.replace(/\.tsx?$/, '') && other !== file,
    );
    if (!twin) return [];
    const provided = [...exportsOf(twin), ...PHONE_ONLY];
    return exportsOf(file)
      .filter((name) => !provided.includes(name))
      .map((name) => `${twin}: ${name}`);
  });
  expect(missing).toEqual([]);
});

// Metro tries x.ts before x.web.tsx, so a browser would get the phone's file without a word.
test("no browser's twin is hidden by the phone's file", () => {
  const files = filesAt('app/src');
  const twins = files.filter((file) => file.endsWith('.web.tsx'));
  expect(twins).not.toEqual([]);
  expect(twins.filter((twin) => files.includes(twin.replace(/\.web\.tsx$/, '.ts')))).toEqual([]);
});
