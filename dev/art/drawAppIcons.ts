import { join } from 'node:path';
import sharp from 'sharp';
import { folderOf } from '../expoCli';

const OLIVE = '#4F6E2C';
const LIME = '#9BC631';

// The sign for a muster point: four arrows that close in on one spot.
function mark(scale: number, spotColor: string): string {
  const arrows = [45, 135, 225, 315].map(
    (angle) => `<path d="M0 -370V-190M-92 -278 0 -186l92 -92" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(512 512) scale(${scale})">
    <g fill="none" stroke="#fff" stroke-width="60" stroke-linecap="round" stroke-linejoin="round">${arrows.join('')}</g>
    <circle r="104" fill="${spotColor}"/>
  </g>`;
}

async function draw(name: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .toFile(join(folderOf('mobile'), 'assets', name));
}

await draw(
  'icon.png',
  1024,
  `<rect width="1024" height="1024" fill="${OLIVE}"/>${mark(1.1, LIME)}`,
);
await draw('adaptive-icon.png', 1024, mark(0.72, LIME));
await draw('splash.png', 512, mark(1, LIME));
await draw('notification-icon.png', 96, mark(1.6, '#fff'));
