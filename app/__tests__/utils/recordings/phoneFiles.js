// expo-file-system over real files, with the refusals that its Android sources make.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const Paths = { cache: fs.mkdtempSync(path.join(tmpdir(), 'phone-cache-')) };

function openHandle(file) {
  const descriptor = fs.openSync(file.uri, 'r+');
  return {
    offset: 0,
    size: file.size,
    readBytes(length) {
      const bytes = new Uint8Array(Math.min(length, file.size - this.offset));
      this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    },
    writeBytes(bytes) {
      this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
    },
    close: () => fs.closeSync(descriptor),
  };
}

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class Directory extends Entry {
  create = ({ idempotent }) => fs.mkdirSync(this.uri, { recursive: idempotent });
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get size() {
    return fs.statSync(this.uri).size;
  }

  create = ({ overwrite }) => fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  open = () => openHandle(this);
}
