import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type { Item } from './item';

// About 500 points. Larger chunks are saved no faster, and take more memory.
const CHUNK_CHARACTERS = 125_000;
const FAST = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

/** Packs items into chunks as they come, since all of them at once would take many times the room. */
export class Packer {
  private readonly chunks: Uint8Array[] = [];
  private waiting: string[] = [];
  private characters = 0;

  add(item: Item): void {
    const json = JSON.stringify(item);
    this.waiting.push(json);
    this.characters += json.length;
    if (this.characters > CHUNK_CHARACTERS) this.closeChunk();
  }

  finish(): Uint8Array[] {
    if (this.waiting.length > 0) this.closeChunk();
    return this.chunks;
  }

  private closeChunk(): void {
    this.chunks.push(brotliCompressSync(`[${this.waiting.join()}]`, FAST));
    this.waiting = [];
    this.characters = 0;
  }
}

export function unpack(chunk: Uint8Array): Item[] {
  return JSON.parse(brotliDecompressSync(chunk).toString());
}
