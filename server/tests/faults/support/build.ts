import { execSync } from 'node:child_process';

/** The fault tests run the production build, which is made once for them all. */
export function setup() {
  execSync('npm run build');
}
