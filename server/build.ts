import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// `domain/` is TypeScript source, so it is compiled in. Every other package loads at run time.
const external = Object.keys(manifest.dependencies).filter((name) => name !== '@muster/domain');

await build({
  entryPoints: ['src/main.ts', 'src/reader.ts', 'src/commands/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});
