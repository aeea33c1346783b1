import { builtInIconKeys } from '@muster/domain/objectTypes/icons';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';
import { folderOf } from '../expoCli';

// Each marker is one signed distance field: a shape with its glyph cut out. The map fills the shape
// with any colour, and a white halo makes both the ring and the glyph. Being one image, a marker
// covers those under it whole, which a disc layer with a glyph layer on top would not.

const FOLDER = join(folderOf('mobile'), 'assets', 'markers');
const POINTS = 44;
const SCALE = 3;
const PIXELS = POINTS * SCALE;
const OVERSAMPLING = 4;
const MASK_PIXELS = PIXELS * OVERSAMPLING;

// As the style specification reads a field: the edge is at 0.75, which falls by 1 over 8 points.
const EDGE_VALUE = 0.75;
const RANGE_POINTS = 8;
/** Keeps the widest glyph within the halo's reach. */
const DEEPEST_CUT_POINTS = 1;

const DISC = '<circle cx="22" cy="22" r="15"/>';
const DIAMOND =
  '<rect x="7.5" y="7.5" width="29" height="29" rx="5" transform="rotate(45 22 22)"/>';
const SQUARE = '<rect x="5.5" y="5.5" width="33" height="33" rx="9"/>';
const ARROW = '<path d="M22 17l7 9H15z"/>';

async function glyph(name: string, points: number = 18): Promise<string> {
  const asset = `@phosphor-icons/core/assets/fill/${name}-fill.svg`;
  const svg = await readFile(createRequire(import.meta.url).resolve(asset), 'utf8');
  const offset = (POINTS - points) / 2;
  return svg.replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${points}" height="${points}"`,
  );
}

async function maskOf(content: string): Promise<boolean[]> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MASK_PIXELS}" height="${MASK_PIXELS}" viewBox="0 0 ${POINTS} ${POINTS}">${content}</svg>`;
  const alphas = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return Array.from(alphas, (alpha) => alpha > 127);
}

function edgesOf(mask: boolean[]): { x: number; y: number }[] {
  return mask.flatMap((isSet, index) => {
    const neighbours = [mask[index + 1] ?? isSet, mask[index + MASK_PIXELS] ?? isSet];
    if (!neighbours.includes(!isSet)) return [];
    return { x: (index % MASK_PIXELS) + 0.5, y: Math.floor(index / MASK_PIXELS) + 0.5 };
  });
}

async function draw(name: string, shape: string, cutOut: string = ''): Promise<void> {
  const cut = await maskOf(cutOut);
  const solid = (await maskOf(shape)).map((isSet, index) => isSet && !cut[index]);
  const edges = edgesOf(solid);

  const pixels = new Uint8ClampedArray(PIXELS * PIXELS * 4);
  for (let pixel = 0; pixel < PIXELS * PIXELS; pixel += 1) {
    const x = ((pixel % PIXELS) + 0.5) * OVERSAMPLING;
    const y = (Math.floor(pixel / PIXELS) + 0.5) * OVERSAMPLING;
    let nearest = Infinity;
    for (const edge of edges) nearest = Math.min(nearest, (edge.x - x) ** 2 + (edge.y - y) ** 2);

    let pointsOutside = Math.sqrt(nearest) / OVERSAMPLING / SCALE;
    if (solid[y * MASK_PIXELS + x]) pointsOutside = -pointsOutside;
    if (cut[y * MASK_PIXELS + x]) pointsOutside = Math.min(pointsOutside, DEEPEST_CUT_POINTS);
    pixels[pixel * 4 + 3] = 255 * (EDGE_VALUE - pointsOutside / RANGE_POINTS);
  }
  await sharp(pixels, { raw: { width: PIXELS, height: PIXELS, channels: 4 } })
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(FOLDER, `${name}.png`));
}

await mkdir(FOLDER, { recursive: true });
for (const key of builtInIconKeys) await draw(key, DISC, await glyph(key));
await draw('person', DISC, await glyph('user'));
await draw('hazard', DIAMOND, await glyph('warning', 17));
await draw('incident', SQUARE, await glyph('siren', 19));
await draw('disc', DISC);
await draw('heading', ARROW);
