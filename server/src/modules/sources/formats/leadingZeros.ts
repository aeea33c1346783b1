import { strFromU8, strToU8, type Unzipped } from 'fflate';
import { decodeXml, listOf, textOf, treeOf } from './decode';

/** As for a ZIP or an asset's code: 00000-0000, or "H-"0000. A letter is text only if quoted. */
const CODE_FORMAT = /^(?:[0 -]|\\[a-z -]|"[a-z -]*")+$/i;

// A parsed sheet would take many times the memory. Some programs prefix each tag, as in <x:c>.
const WHOLE_NUMBER_CELL =
  /<(\w+:|)c ([^<>]*)>\s*(?:<\1f\b[^<]*(?:<\/\1f>\s*)?)?<\1v>(\d+)(?:\.0)?</g;

/** The format without its quoting marks, or nothing if it does not pad a code with zeros. */
function paddingOf(format: string): string {
  return format.includes('00') && CODE_FORMAT.test(format) ? format.replace(/[\\"]/g, '') : '';
}

function paddingByStyle(styles: Uint8Array): string[] {
  const { numFmts, cellXfs } = treeOf(decodeXml(styles).styleSheet);
  const formats = listOf(treeOf(numFmts).numFmt).map(treeOf);
  const codes = new Map(formats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return listOf(treeOf(cellXfs).xf).map((style) =>
    paddingOf(textOf(codes.get(treeOf(style).numFmtId))),
  );
}

/** Fills the zeros from the right. Digits that are left over go in front. */
function applyFormat(number: string, format: string): string {
  const digits = [...number];
  const filled = [...format].reverse().map((mark) => (mark === '0' ? (digits.pop() ?? '0') : mark));
  return [...digits, ...filled.reverse()].join('');
}

function padCells(sheet: string, formats: string[]): string {
  return sheet.replace(
    WHOLE_NUMBER_CELL,
    (cell, prefix: string, attributes: string, number: string) => {
      const format = formats[Number(/\bs="(\d+)"/.exec(attributes)?.[1])] ?? '';
      const type = /\bt="(\w+)"/.exec(attributes)?.[1] ?? 'n';
      if (type !== 'n' || !format) return cell;
      const asText = `${attributes.replace('t="n"', '')} t="str"`;
      return `<${prefix}c ${asText}><${prefix}v>${applyFormat(number, format)}<`;
    },
  );
}

/**
 * Turns a number that its format pads with zeros into the text that the spreadsheet shows, since the
 * workbook library does not tell a cell's format.
 */
export function withLeadingZeros(parts: Unzipped): Unzipped {
  const styles = parts['xl/styles.xml'];
  const formats = styles ? paddingByStyle(styles) : [];
  if (!formats.some(Boolean)) return parts;
  const sheets = Object.entries(parts)
    .filter(([name]) => name.startsWith('xl/worksheets/'))
    .map(([name, xml]) => [name, strToU8(padCells(strFromU8(xml), formats))] as const);
  return { ...parts, ...Object.fromEntries(sheets) };
}
