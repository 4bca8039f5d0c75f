import { strToU8, zipSync } from 'fflate';

// Small files in each format that Import reads.

export const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

export const cardOf = (...lines: string[]) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

export const eventOf = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

export const calendarOf = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

export function healthRecordOf(start: string, end = start, protection?: 0 | 1) {
  const tag = `<Record type="HKCategoryTypeIdentifierSexualActivity" sourceName="Zoë’s &lt;phone&gt;" startDate="${start}" endDate="${end}"`;
  if (protection === undefined) return ` ${tag}/>`;
  return ` ${tag}>\n  <MetadataEntry key="HKSexualActivityProtectionUsed" value="${protection}"/>\n </Record>`;
}

export const STEP_RECORD =
  ' <Record type="HKQuantityTypeIdentifierStepCount" unit="count" startDate="2026-01-01 08:00:00 +0000" endDate="2026-01-01 08:05:00 +0000" value="212"/>';

/** Its DTD is left open, as iOS 16 leaves it. */
export const healthExportOf = (...records: string[]) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE HealthData [',
    '<!ATTLIST Record type CDATA #IMPLIED',
    ']>',
    '<HealthData locale="en_GB">',
    ...records,
    '</HealthData>',
    '',
  ].join('\n');

const STYLES = { date: 1, time: 2, stamp: 3, span: 4 };

const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A workbook as Excel lays it out. A cell is text, a number, a number with its look such as `{ date: 45000 }`, or `{ xml }`. */
export function workbookOf(sheets: Record<string, unknown[][]>, { properties = '', afterRows = '' } = {}) {
  const strings: string[] = [];
  function cellOf(value, reference: string) {
    if (value === '') return '';
    if (typeof value === 'string') return `<c r="${reference}" t="s"><v>${strings.push(value) - 1}</v></c>`;
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    const [[look, number]] = Object.entries(value);
    return look === 'xml'
      ? `<c r="${reference}" ${number}</c>`
      : `<c r="${reference}" s="${STYLES[look]}"><v>${number}</v></c>`;
  }
  const rowOf = (cells, row: number) =>
    `<row r="${row + 1}">${cells.map((cell, column) => cellOf(cell, String.fromCharCode(65 + column) + (row + 1))).join('')}</row>`;
  const names = Object.keys(sheets);
  return zipOf({
    ...Object.fromEntries(
      names.map((name, index) => [
        `xl/worksheets/sheet${index}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowOf).join('')}</sheetData>${afterRows}</worksheet>`,
      ]),
    ),
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${names.map((name, index) => `<sheet name="${name}" r:id="r${index}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, index) => `<Relationship Id="r${index}" Target="worksheets/sheet${index}.xml"/>`).join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${escapeXml(text)}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$-809]dd\\ mmm\\ yyyy\\ hh:mm"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs>${[0, 14, 20, 164, 46].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  });
}
