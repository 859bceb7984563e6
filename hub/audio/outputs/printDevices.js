// Run as a process of its own, because ALSA writes complaints about every absent device to standard error.
import { deviceNames } from './soundDevice.js';

console.log(JSON.stringify(await deviceNames()));
