// The server's site is a file of its own, which the machine's Caddyfile imports, so that its other sites stay.
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { deployFile, installFile, runProgram } from './services.js';

const CADDYFILE = '/etc/caddy/Caddyfile';
const SITE_FILE = '/etc/caddy/mosque-broadcast.caddy';

/** A pattern, since Caddy refuses to import a named file that is missing. */
const IMPORT_LINE = 'import /etc/caddy/mosque-broadcast*.caddy';

export function addCaddySite({ domain, port }) {
  const site = deployFile('Caddyfile').replace('broadcast.example.org', domain).replace(':8080', `:${port}`);
  installFile(SITE_FILE, site);
  const sites = existsSync(CADDYFILE) ? readFileSync(CADDYFILE, 'utf8') : '';
  if (!sites.includes(IMPORT_LINE)) installFile(CADDYFILE, `${sites}\n${IMPORT_LINE}\n`);
  try {
    runProgram('caddy', 'adapt', '--config', CADDYFILE);
  } catch (error) {
    rmSync(SITE_FILE);
    throw error;
  }
  runProgram('systemctl', 'enable', 'caddy');
  runProgram('systemctl', 'reload-or-restart', 'caddy');
}

export function removeCaddySite() {
  if (!existsSync(SITE_FILE)) return;
  rmSync(SITE_FILE);
  runProgram('systemctl', 'try-reload-or-restart', 'caddy');
}
