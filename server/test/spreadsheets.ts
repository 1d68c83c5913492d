import { strToU8, zipSync } from 'fflate';

import { formatColumnLetters } from '../src/domain/imports.ts';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;

function formatCell(value, address) {
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** `rows` may be sparse, and so may each row. */
function formatSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, index) =>
      formatCell(value, `${formatColumnLetters(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds an XLSX file. Cells are strings without markup, numbers or dates. */
export function buildWorkbook(rowsBySheetName, extraEntries = {}) {
  const sheetNames = Object.keys(rowsBySheetName);
  const joinSheets = (formatElement) => sheetNames.map(formatElement).join('');
  const entries = {
    '[Content_Types].xml':
      '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${joinSheets(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>${joinSheets(
      (_, index) =>
        `<Relationship Id="rId${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheetNames.map((name, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        formatSheet(rowsBySheetName[name]),
      ]),
    ),
    ...extraEntries,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(String(xml))])), {
      level: 1,
    }),
  );
}
