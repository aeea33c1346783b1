import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { parse as parseHtml } from 'node-html-parser';
import { orFault } from '../faults';
import type { Source } from '../source';
import { decodeText, htmlToText, isTree, textOf, type Tree } from './decode';
import { toFields } from './fields';

const STYLE_PROPERTY = /^(styleUrl|styleHash|visibility|open|(icon|label|stroke|fill)(-.*)?)$/;

/** ArcGIS exports a placemark's attributes only as an HTML table of names and values. */
function readDescription(html: string): Tree {
  const pairs = parseHtml(html)
    .querySelectorAll('tr')
    .map((row) => row.children.map((cell) => htmlToText(cell.innerHTML)))
    .filter((cells) => cells.length === 2 && cells[1] !== '<Null>');
  return pairs.length > 0 ? Object.fromEntries(pairs) : { description: htmlToText(html) };
}

export function readKml(bytes: Uint8Array): Source {
  const text = decodeText(bytes).trim();
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const { features } = orFault('bad_xml', () => kml(parser.parseFromString(text, 'text/xml')));

  const records = features.map(({ properties, geometry }) => {
    const { description, ...others } = properties ?? {};
    const data = Object.entries(others).filter(([name]) => !STYLE_PROPERTY.test(name));
    const html = textOf(isTree(description) ? description.value : description);
    const fields = toFields({ ...readDescription(html), ...Object.fromEntries(data) });
    return { fields, shape: geometry ?? undefined };
  });
  return { records };
}
