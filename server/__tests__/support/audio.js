import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { newId } from '../../secrets.js';
import { tempFolder, toForm } from './server.js';

/** A buzz, at 8 bits and by default 8 kHz. A lower rate makes a long recording small. */
export function wav(seconds, sampleRate = 8000) {
  const file = Buffer.alloc(
    44 + Math.round(seconds * sampleRate),
    Buffer.of(160, 160, 160, 160, 96, 96, 96, 96),
  );
  file.write('RIFF....WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  [16, 0x10001, sampleRate, sampleRate, 0x80001].forEach((value, index) =>
    file.writeUInt32LE(value, 16 + 4 * index),
  );
  file.write('data', 36);
  file.writeUInt32LE(file.length - 44, 40);
  return file;
}

/** A file that ffmpeg makes from a generated source, such as `sine=d=3`. */
export async function encode(source, extension, ...args) {
  const path = join(await tempFolder(), `${newId()}.${extension}`);
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...args, path]);
  return readFile(path);
}

export function upload(server, mosque, file, fields = {}, who = mosque.admin) {
  const form = toForm({ mosqueId: mosque.id, title: 'Fajr adhan', category: 'adhan', ...fields, file });
  return server.call(who, 'POST', '/recordings', form);
}
