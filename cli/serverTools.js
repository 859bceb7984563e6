// The server's libraries are loaded by each action, so that the other commands start without them.

async function backUp(storage, folder) {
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

async function resetPassword(storage, email) {
  const { openStorage } = await import('../server/storage.js');
  const { issueResetCode } = await import('../server/accounts/reset.js');
  const db = await openStorage({ ...storage, mustExist: true });
  const { code, expiresAt } = await issueResetCode(db, email, Date.now()).finally(() => db.destroy());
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
      .action((argument, _, command) => tool(storageOf(command.optsWithGlobals()), argument));
  }
}
