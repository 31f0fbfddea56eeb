import {DAY_MS} from '@bambalina/core/time/durations';
import {strToU8, zipSync} from 'fflate';

const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

function buildCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${(value - EXCEL_EPOCH) / DAY_MS}</v></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${reference}"><v>${value}</v></c>`;
  }
  if (value.error) {
    return `<c r="${reference}" t="e"><f>NA()</f><v>${value.error}</v></c>`;
  }
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function buildSheet(rows) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) =>
      buildCell(
        value,
        `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`,
      ),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal workbook. A cell is a string, a number, a Date or `{error}`. */
export function buildXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    path: `xl/sheet${index}.xml`,
    content: buildSheet(rows),
    element: `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
    relationship: `<Relationship Id="sheet${index}" Type="${RELATIONSHIPS}/worksheet" Target="sheet${index}.xml"/>`,
  }));
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.map(sheet => sheet.element).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${sheets.map(sheet => sheet.relationship).join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...sheets.map(({path, content}) => [path, content]),
  ];
  return Buffer.from(
    zipSync(
      Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])),
    ),
  );
}
