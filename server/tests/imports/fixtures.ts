import { strToU8, zipSync } from 'fflate';

export function zipOf(files: Record<string, string | Uint8Array>) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

type Rows = (string | number)[][];

function worksheetOf(rows: Rows) {
  const cell = (value, place) =>
    typeof value === 'number'
      ? `<c r="${place}" s="0"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const lines = rows.map(
    (row, index) =>
      `<row r="${index + 1}">${row.map((value, column) => cell(value, 'ABCDEF'[column] + (index + 1))).join('')}</row>`,
  );
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

export function workbookOf(sheets: Record<string, Rows | 'chart'>, numberFormat = 'General') {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = {};
  let tabs = '';
  let links = '';
  for (const [name, rows] of Object.entries(sheets)) {
    const sort = rows === 'chart' ? 'chartsheet' : 'worksheet';
    files[`xl/${sort}s/${name}.xml`] = rows === 'chart' ? '<chartsheet/>' : worksheetOf(rows);
    tabs += `<sheet name="${name}" r:id="${name}"/>`;
    links += `<Relationship Id="${name}" Type="${relationships}/${sort}" Target="${sort}s/${name}.xml"/>`;
  }
  return zipOf({
    ...files,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${numberFormat}"/></numFmts><cellXfs><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${tabs}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links}</Relationships>`,
  });
}

/** A .shp file with one point: a header of 100 bytes, then a record of 28. */
function shpOfPoint(x: number, y: number) {
  const POINT = 1;
  const file = Buffer.alloc(128);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(POINT, 32);
  file.writeInt32BE(1, 100);
  file.writeInt32BE(10, 104);
  file.writeInt32LE(POINT, 108);
  file.writeDoubleLE(x, 112);
  file.writeDoubleLE(y, 120);
  return file;
}

/** A .dbf file: a header of 32 bytes, 32 for the column NAME, an end mark, then one record. */
export function dbfOfName(name: string, encoding: BufferEncoding = 'utf8') {
  const record = Buffer.from(` ${name}`, encoding);
  const header = Buffer.alloc(65);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(record.length, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header.writeUInt8(record.length - 1, 48);
  header.write('\r', 64);
  return Buffer.concat([header, record]);
}

export const UTM_14N =
  'PROJCS["WGS_1984_UTM_Zone_14N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",-99],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';

export const MILL_SHP = shpOfPoint(500_000, 4_500_000);

export function shapefileWith(parts: Record<string, string | Uint8Array>) {
  return zipOf({ 'a.shp': MILL_SHP, 'a.dbf': dbfOfName('Mill'), 'a.prj': UTM_14N, ...parts });
}
