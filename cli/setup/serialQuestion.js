import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { basename } from 'node:path';
import { askText, choose } from './prompts.js';

const linksIn = (folder) =>
  existsSync(folder) ? readdirSync(folder).map((name) => `${folder}/${name}`) : [];

/** Names that survive a reboot. Identical adapters with no serial number share one id, and so go by their socket. */
function listSerialPorts() {
  const byId = linksIn('/dev/serial/by-id');
  const bySocket = new Map(linksIn('/dev/serial/by-path').map((link) => [realpathSync(link), link]));
  return byId.length < bySocket.size ? [...bySocket.values()] : byId;
}

export function existingDevice(path) {
  if (/^\/\S*[^/\s]$/.test(path) && existsSync(path)) return path;
  throw new Error('There is no such device. Is it plugged in?');
}

/** A port that the text `inUse` names is not offered. */
export async function askSerialPort(message, inUse = '') {
  const ports = listSerialPorts().filter((path) => !inUse.includes(path));
  const choices = [...ports.map((path) => [path, basename(path)]), ['', 'Another…']];
  const chosen = ports.length > 0 && (await choose(message, choices));
  return chosen || askText(message, '/dev/serial/by-id/', existingDevice);
}
