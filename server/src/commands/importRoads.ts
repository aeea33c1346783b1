import { resolve } from 'node:path';
import { withCommandDatabase } from '../database/commandDatabase';
import { pbfExtract } from '../modules/routing/roads/extract';
import { importRoads } from '../modules/routing/roads/importRoads';
import { runProgram } from '../runProgram';

await runProgram(async () => {
  const [file, ...others] = process.argv.slice(2);
  if (!file || others.length > 0) throw new Error('Usage: npm run import-roads -- FILE.osm.pbf');

  // npm runs a script in the repository's root, and tells where the operator stood.
  const extract = pbfExtract(resolve(process.env.INIT_CWD ?? '', file));
  const { lengthM } = await withCommandDatabase((db) => importRoads(db, extract, console.log));
  console.log(`Loaded ${Math.round(lengthM / 1000).toLocaleString('en-US')} km of roads.`);
});
