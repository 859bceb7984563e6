import { createHash, randomBytes } from 'node:crypto';
import { customAlphabet } from 'nanoid';
import { CODE_ALPHABET, CODE_LENGTH } from '../core/records.js';

/** A nanoid without "-" and "_", so that it never reads as an option on a command line. */
export const newId = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 21);

/** A pairing, invite or reset code. */
export const newCode = customAlphabet(CODE_ALPHABET, CODE_LENGTH);

export const newToken = () => randomBytes(32).toString('base64url');

/** How tokens, hub secrets and codes are stored. They are random, so they need no salt. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('hex');
