// The server's libraries are loaded by each action, so that the other commands start without them.
import { constants } from 'node:os';
import { becomeServerUser, hasInstalledSettings, rerunWithInstalledSettings } from './installedSettings.js';

async function backUp(storage, folder) {
  // Exiting, unlike dying of the signal, clears the partial backup away.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  const backups = await import('../server/backup/index.js');
  const { recordingCount, damagedTitles } = await backups.backUp(storage, folder);
  console.log(`Backed up the database and ${recordingCount} recording(s) to ${folder}`);
  if (damagedTitles.length > 0)
    throw new Error(
      `These recordings' files are missing or damaged on the server: ${damagedTitles.join(', ')}`,
    );
}

async function restore(storage, folder) {
  const backups = await import('../server/backup/index.js');
  const { recordingCount, createdAt } = await backups.restore(storage, folder);
  console.log(`Restored the database and ${recordingCount} recording(s) as they were at ${createdAt}`);
}

async function withDatabase(storage, use) {
  const { openStorage } = await import('../server/storage.js');
  const db = await openStorage({ ...storage, mustExist: true });
  return use(db).finally(() => db.destroy());
}

async function newKey(storage) {
  const { newServerKey } = await import('../server/serverKey.js');
  console.log(`Server key: ${await withDatabase(storage, newServerKey)}`);
  console.log(
    'Give it to whoever installs a hub. Any earlier key has stopped working; paired hubs need none.',
  );
}

async function resetPassword(storage, email) {
  const { issueResetCode } = await import('../server/accounts/reset.js');
  const { code, expiresAt } = await withDatabase(storage, (db) => issueResetCode(db, email));
  console.log(`Reset code: ${code}`);
  console.log(
    `It works once, until ${new Date(expiresAt).toISOString()}, on the app's password reset screen.`,
  );
}

/** `storageOf(flags)` says where the server with these flags keeps its data. */
export function addServerTools(server, storageOf) {
  const tools = [
    ['backup <folder>', 'copy the database and recordings to a new folder, also while running', backUp],
    ['restore <folder>', 'fill an empty data folder or database from a backup', restore],
    ['new-key', 'print a new key, which a hub on another machine needs to pair', newKey],
    [
      'reset-password <email>',
      "print a code with which the account's owner can choose a new password",
      resetPassword,
    ],
  ];
  for (const [usage, description, tool] of tools) {
    server
      .command(usage)
      .description(description)
      .hook('preAction', () => {
        const isStorageNamed = server.getOptionValueSource('data') !== 'default' || server.opts().database;
        if (!isStorageNamed) rerunWithInstalledSettings('server');
        if (hasInstalledSettings()) becomeServerUser();
      })
      .action(function () {
        return tool(storageOf(this.optsWithGlobals()), ...this.args);
      });
  }
}
