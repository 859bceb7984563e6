import { APP, buildWebApp, installNodePackages, ROOT } from './setup.js';
import { installSystemPackages, TO_RUN } from './systemPackages.js';

/** Everything that a fresh clone needs, with the slow steps side by side. */
export async function prepare({ systemPackages = [], web = true } = {}) {
  const steps = await Promise.allSettled([
    installSystemPackages([...TO_RUN, ...systemPackages]).then(() => installNodePackages(ROOT)),
    installNodePackages(APP).then(() => web && buildWebApp()),
  ]);
  const failed = steps.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
