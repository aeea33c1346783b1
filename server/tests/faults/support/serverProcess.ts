import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

// Nothing else is inherited, so that a developer's own settings never point a test at a real service.
const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));

/** Runs a program of the production build. `exited` resolves to its exit code. */
export function runBuilt(program: string, settings, args: string[] = []) {
  const path = fileURLToPath(new URL(`../../../dist/${program}.js`, import.meta.url));
  const env = { ...Object.fromEntries(postgresVariables), ...settings };
  const child = spawn(process.execPath, [path, ...args], { env });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'exit').then(([code]) => code);

  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }
  return { child, exited, kill, log: () => output };
}

/** Resolves to a starting server's address. */
export function addressOf({ child, log }): Promise<string> {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      const url = /listening at (http:[^"]+)"/.exec(log())?.[1];
      if (!url) return;
      child.stdout.off('data', look);
      resolve(url);
    });
    child.once('close', () => reject(new Error(`The server did not start:\n${log()}`)));
  });
}
