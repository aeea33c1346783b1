import { SourceError } from '../faults';
import type { PageSource, SourceRecord } from '../source';
import { htmlToText, listOf, textOf, treeOf, type Tree } from './decode';
import { toFields } from './fields';

/** GeoRSS and CAP both list latitude first. */
export function readPositions(text: string): number[][] {
  const numbers = text.split(/[\s,]+/).map(Number);
  return numbers.flatMap((lat, index) =>
    index % 2 === 0 ? [[numbers[index + 1] ?? NaN, lat]] : [],
  );
}

function boxToRing(corners: number[][]): unknown[] {
  const [west, south, east, north] = corners.flat();
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function shapeOf(entry: Tree): unknown {
  const gml = treeOf(entry.where);
  const w3c = treeOf(entry.Point ?? entry);
  const gmlRing = treeOf(treeOf(treeOf(gml.Polygon).exterior).LinearRing).posList;

  const ring = textOf(entry.polygon ?? gmlRing);
  if (ring) return { type: 'Polygon', coordinates: [readPositions(ring)] };
  const line = textOf(entry.line ?? treeOf(gml.LineString).posList);
  if (line) return { type: 'LineString', coordinates: readPositions(line) };
  const point =
    textOf(entry.point ?? treeOf(gml.Point).pos) || `${textOf(w3c.lat)} ${textOf(w3c.long)}`.trim();
  if (point) return { type: 'Point', coordinates: readPositions(point)[0] };
  const box = textOf(entry.box);
  return box ? { type: 'Polygon', coordinates: [boxToRing(readPositions(box))] } : undefined;
}

export function linkOf(entry: Tree): string {
  const links = listOf(entry.link);
  const link = links.find((each) => textOf(treeOf(each).type).includes('cap')) ?? links[0];
  return textOf(treeOf(link).href ?? link);
}

function toRecord(entry: Tree): SourceRecord {
  const fields = toFields({
    id: textOf(entry.id ?? entry.guid),
    title: htmlToText(textOf(entry.title)),
    description: htmlToText(textOf(entry.summary ?? entry.description ?? entry.content)),
    category: listOf(entry.category).map((category) => textOf(treeOf(category).term ?? category)),
    published: textOf(entry.published ?? entry.pubDate ?? entry.updated ?? entry.date),
    link: linkOf(entry),
  });
  return { fields, shape: shapeOf(entry) };
}

/** The entries of an Atom or RSS document, and its next page. */
export function readEntries(document: Tree): { entries: Tree[]; next: string[] } {
  const root = document.feed ?? treeOf(document.rss).channel ?? document.RDF;
  if (root === undefined) throw new SourceError('wrong_format');
  const { entry, item, link } = treeOf(root);
  const next = listOf(link).filter((each) => treeOf(each).rel === 'next');
  return {
    entries: listOf(entry ?? item).map(treeOf),
    next: next.map((each) => textOf(treeOf(each).href)),
  };
}

export function readGeoRss(document: Tree): PageSource {
  const { entries, next } = readEntries(document);
  return { records: entries.map(toRecord), next };
}
