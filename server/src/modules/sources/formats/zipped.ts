import { limits } from '@muster/domain/limits';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { orFault, SourceError } from '../faults';

/** No entry unpacks to more than the size it declares, so their sum bounds the memory. */
export function unzip(bytes: Uint8Array, wanted: RegExp): Unzipped {
  let total = 0;
  return orFault('bad_zip', () =>
    unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!wanted.test(name) || name.startsWith('__MACOSX')) return false;
        total += Math.max(size, originalSize);
        if (total > limits.importBytes) throw new SourceError('too_large');
        return true;
      },
    }),
  );
}

/** For libraries that unzip by themselves and set no limit. */
export function repack(files: Unzipped): Buffer {
  return Buffer.from(zipSync(files, { level: 0 }));
}

export function onlyLayer<Layer extends { name: string }>(layers: Layer[]): Layer | undefined {
  if (layers.length <= 1) return layers[0];
  throw new SourceError('several_layers', layers.map(({ name }) => name).join(', '));
}
