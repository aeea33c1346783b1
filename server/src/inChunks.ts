/** As many records as one statement writes. */
export const CHUNK_SIZE = 1000;

export function inChunks<Item>(items: Item[], size: number = CHUNK_SIZE): Item[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}
