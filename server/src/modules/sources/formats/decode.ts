import { XMLParser } from 'fast-xml-parser';
import { parse as parseHtml } from 'node-html-parser';
import { orFault, SourceError } from '../faults';

export type Tree = Record<string, unknown>;

export function isTree(value: unknown): value is Tree {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function treeOf(value: unknown): Tree {
  return isTree(value) ? value : {};
}

/** XML gives one child as itself and several as a list. */
export function listOf(value: unknown): unknown[] {
  return value === undefined || value === null ? [] : [value].flat();
}

/** The text of an XML element, whether or not it has attributes. */
export function textOf(value: unknown): string {
  const text = isTree(value) ? value['#text'] : value;
  return typeof text === 'string' ? text.trim() : '';
}

export function decodeText(bytes: Uint8Array): string {
  const text = orFault('not_utf8', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (/^\s*<(!doctype html|html)/i.test(text)) throw new SourceError('web_page');
  return text;
}

const LONG_INTEGER = /(?<![\d.eE+-])(-?\d{16,})(?![\d.eE])/;
const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"?/;
const STRING_OR_LONG_INTEGER = new RegExp(`${STRING.source}|${LONG_INTEGER.source}`, 'g');

/** JSON.parse would round a long whole number, and so merge ids that differ in their last digits. */
function quoteLongIntegers(text: string): string {
  if (!LONG_INTEGER.test(text)) return text;
  return text.replace(STRING_OR_LONG_INTEGER, (all, long) => (long ? `"${long}"` : all));
}

export function decodeJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  return orFault('bad_json', () => JSON.parse(quoteLongIntegers(text)));
}

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

export function decodeXml(bytes: Uint8Array): Tree {
  const text = decodeText(bytes).trim();
  return orFault('bad_xml', () => xmlParser.parse(text, true));
}

export function htmlToText(html: string): string {
  return parseHtml(html, { blockTextElements: { script: false, style: false } }).structuredText;
}
