import { randomBytes } from 'node:crypto';
import { seal, unseal } from './sealedFile.js';

/** Kept twice, since a hub that loses its secret must be paired again by someone standing at it. */
const FILES = ['identity.json', 'identity-copy.json'];
const SECRET = /^[\w-]{43}$/;

async function readCopy(folder, name) {
  const text = await folder.read(name);
  if (text === null) return { name, secret: null };
  const { fields, isDamaged } = unseal(text, name);
  if (isDamaged || !SECRET.test(fields.secret)) return { name, secret: null, isDamaged: true };
  return { name, secret: fields.secret, text };
}

/** The secret that the server knows this hub by, made at the first start. */
export async function loadSecret({ folder, store }) {
  const copies = await Promise.all(FILES.map((name) => readCopy(folder, name)));
  const [main, spare] = copies;
  // Deleting identity.json is how an installer makes a cloned card a hub of its own.
  const secret = (main.isDamaged ? spare.secret : main.secret) ?? randomBytes(32).toString('base64url');
  const sealed = seal({ secret });
  for (const { name, text, isDamaged } of copies) {
    if (isDamaged) await store.setAside(name);
    if (text === sealed) continue;
    await folder.write(name, sealed).catch((error) => {
      if (!copies.some((copy) => copy.secret === secret)) throw error;
    });
  }
  return secret;
}
