import { runProgram } from '@muster/server/runProgram';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { folderOf, runExpo } from './expoCli';

const MOST_BYTECODE_MB = 11;
const DEV_ONLY =
  /^\/(dev|e2e|server)\/|^\/mobile\/tests\/|node_modules\/(maplibre-gl|react-native-web)\//;

async function checkBundle(platform: string): Promise<void> {
  const folder = join(folderOf('mobile'), 'dist/_expo/static/js', platform);
  const bytecode = (await readdir(folder)).find((name) => name.endsWith('.hbc'));
  if (!bytecode) throw new Error(`The ${platform} export holds no Hermes bytecode.`);

  const map = await readFile(join(folder, `${bytecode}.map`), 'utf8');
  const { sources } = JSON.parse(map) as { sources: string[] };
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error('The source map names files in a way that this check does not expect.');
  }
  const strays = sources.filter((source) => DEV_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);

  const megabytes = (await stat(join(folder, bytecode))).size / 1_000_000;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of bytecode from ${sources.length} files, none from dev/`,
  );
  if (megabytes > MOST_BYTECODE_MB) throw new Error(`That is over ${MOST_BYTECODE_MB} MB.`);
}

await runProgram(async () => {
  process.env.EXPO_PUBLIC_API_URL ??= 'https://muster.example';
  await runExpo('mobile', ['export', '-p', 'ios', '-p', 'android', '--source-maps']);
  await checkBundle('ios');
  await checkBundle('android');
});
