// `npm run web`: builds the web app that the server serves and the tarball includes.
import { APP, buildWebApp, installNodePackages, runCommand } from './setup.js';

await runCommand(() => installNodePackages(APP).then(buildWebApp));
