import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';
import { parse as parseHtml } from 'node-html-parser';
import { orFault, SourceError } from '../faults';
import { hasOwnShapes } from '../mapping/guess';
import type { Source } from '../source';
import { decodeText, htmlToText, isTree, textOf, type Tree } from './decode';
import { toFields } from './fields';
import { onlyLayer, unzip } from './zipped';

const STYLE_PROPERTY = /^(styleUrl|styleHash|visibility|open|(icon|label|stroke|fill)(-.*)?)$/;

/** ArcGIS exports a placemark's attributes only as an HTML table of names and values. */
function readDescription(html: string): Tree {
  const pairs = parseHtml(html)
    .querySelectorAll('tr')
    .map((row) => row.children.map((cell) => htmlToText(cell.innerHTML)))
    .filter((cells) => cells.length === 2 && cells[1] !== '<Null>');
  return pairs.length > 0 ? Object.fromEntries(pairs) : { description: htmlToText(html) };
}

/** KML separates positions by spaces, yet Google Earth also takes "lng, lat", so people write that. */
function closeUpPositions(document: Document): Document {
  for (const element of document.getElementsByTagName('coordinates')) {
    const text = element.textContent?.trim() ?? '';
    const startsWell = /^[^\s,]+,\S/.test(text);
    if (!startsWell)
      element.textContent = text
        .split(',')
        .map((part) => part.trim())
        .join();
  }
  return document;
}

export function readKml(bytes: Uint8Array): Source {
  const text = decodeText(bytes).trim();
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const { features } = orFault('bad_xml', () =>
    kml(closeUpPositions(parser.parseFromString(text, 'text/xml'))),
  );

  // A picture laid over the ground comes as the outline of its frame.
  const placemarks = features.filter(
    ({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay',
  );
  const records = placemarks.map(({ properties, geometry }) => {
    const { description, ...others } = properties ?? {};
    const data = Object.entries(others).filter(([name]) => !STYLE_PROPERTY.test(name));
    const html = textOf(isTree(description) ? description.value : description);
    const fields = toFields({ ...readDescription(html), ...Object.fromEntries(data) });
    return { fields, shape: geometry ?? undefined };
  });
  return { records };
}

export function readKmz(bytes: Uint8Array): Source {
  const files = Object.entries(unzip(bytes, /\.kml$/i));
  if (files.length === 0) throw new SourceError('wrong_format');
  // QGIS and GDAL add a document that only links to the layer.
  const layers = files
    .map(([name, content]) => ({ name, ...readKml(content) }))
    .filter(hasOwnShapes);
  return onlyLayer(layers) ?? { records: [] };
}
