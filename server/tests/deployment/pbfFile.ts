import { deflateSync } from 'node:zlib';

// Just enough of Protocol Buffers to write an OpenStreetMap file. The numbers are its field numbers.

function varint(value) {
  return value < 128 ? [value] : [128 + (value % 128), ...varint(Math.floor(value / 128))];
}

const signed = (value) => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field, value) => [...varint(field * 8), ...varint(value)];
const bytes = (field, content) => [...varint(field * 8 + 2), ...varint(content.length), ...content];
const numbers = (field, values) => bytes(field, values.flatMap(varint));
const degrees = (field, value) => number(field, signed(Math.round(value * 1e7)));

function node({ id, lat, lon }) {
  return bytes(1, [...number(1, signed(id)), ...degrees(8, lat), ...degrees(9, lon)]);
}

function way({ tags, refs }, words) {
  const indexOf = (word) => words.indexOf(word);
  const steps = refs.map((ref, index) => signed(ref - (refs[index - 1] ?? 0)));
  return bytes(3, [
    ...numbers(2, Object.keys(tags).map(indexOf)),
    ...numbers(3, Object.values(tags).map(indexOf)),
    ...numbers(8, steps),
  ]);
}

export function pbfOf(items) {
  const words = ['', ...items.flatMap(({ tags = {} }) => Object.entries(tags).flat())];
  const table = words.flatMap((word) => bytes(1, Buffer.from(word)));
  const groups = items.flatMap((item) => bytes(2, item.refs ? way(item, words) : node(item)));
  const blob = bytes(3, deflateSync(Buffer.from([...bytes(1, table), ...groups])));
  const header = [...bytes(1, Buffer.from('OSMData')), ...number(3, blob.length)];
  return Buffer.from([0, 0, 0, header.length, ...header, ...blob]);
}
