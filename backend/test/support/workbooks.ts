import { strToU8, zipSync } from 'fflate';

export function workbook(sheetData) {
  const part = (xml) => strToU8(`<?xml version="1.0" encoding="UTF-8"?>${xml}`);
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync(
    {
      'xl/workbook.xml': part(
        `<workbook xmlns:r="${relations}"><sheets><sheet name="a" sheetId="1" r:id="r1"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': part(
        `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
      ),
      'xl/worksheets/sheet1.xml': part(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`),
    },
    { level: 1 },
  );
}

export function sheetOf(rows) {
  const cell = (text, place) =>
    /^-?[\d.]+$/.test(text)
      ? `<c r="${place}"><v>${text}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;
  return rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((text, at) => cell(text, String.fromCharCode(65 + at) + (row + 1))).join('')}</row>`,
    )
    .join('');
}
