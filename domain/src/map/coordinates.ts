import { latLngSchema, type LatLng } from '../geometry/schema';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then perhaps minutes, then perhaps seconds. */
const ANGLE = `${NUMBER}(?: ${NUMBER}){0,2}`;

const SIGNED = new RegExp(`^([+-]?${NUMBER}) ([+-]?${NUMBER})$`);
const LETTERS_LAST = new RegExp(`^(${ANGLE}) ?[NS] ?(${ANGLE}) ?[EW]$`);
const LETTERS_FIRST = new RegExp(`^[NS] ?(${ANGLE}) ?[EW] ?(${ANGLE})$`);

function toDegrees(angle: string = ''): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = angle.split(' ').map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
}

/** Reads "40.8112, -96.6998", "N 40 48.67 W 96 41.99" or "40°48′40″N 96°41′59″W". */
export function parseCoordinates(text: string): LatLng | null {
  const hasDecimalCommas = !text.includes('.') && (text.match(/\d,\d/g)?.length ?? 0) === 2;
  const plain = (hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s,;()°º'"′″’”]+/g, ' ')
    .trim();
  const match = SIGNED.exec(plain) ?? LETTERS_LAST.exec(plain) ?? LETTERS_FIRST.exec(plain);
  if (!match) return null;

  const lat = toDegrees(match[1]) * (plain.includes('S') ? -1 : 1);
  const lng = toDegrees(match[2]) * (plain.includes('W') ? -1 : 1);
  return latLngSchema.safeParse({ lat, lng }).data ?? null;
}

/** To about a metre. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
