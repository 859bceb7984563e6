#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { Command } from 'commander';
import { hubCommand } from './hub.js';
import { liveCommand } from './live.js';
import { serverCommand } from './server.js';
import { timesCommand } from './times.js';

const { name, description, version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

// Node gives up on each address of a name but the last after 250 ms, which is less than a slow link's round trip.
// This allows for a satellite and one lost packet, in every connection of every command.
setDefaultAutoSelectFamilyAttemptTimeout(2500);

const program = new Command(name).description(description).version(version).enablePositionalOptions();
for (const command of [serverCommand, hubCommand, liveCommand, timesCommand]) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`${name}: ${error.message}`);
  process.exit(1);
}
