import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addResetCode, withdrawResetCode } from '../accounts/reset.js';
import { findAccount } from '../accounts/users.js';

const MAX_START_DELAY_MS = 500;

const SUBJECT = 'Password reset code | رمز إعادة تعيين كلمة المرور';
const text = (code) => `${code}

Type this code in the Mosque Broadcast app to choose a new password. It works once, for one hour.
If you did not ask for it, ignore this message.

اكتب هذا الرمز في التطبيق لاختيار كلمة مرور جديدة. يعمل مرة واحدة، ولمدة ساعة.
إن لم تطلبه فتجاهل هذه الرسالة.
`;

/**
 * Returns `mailResetCode(email)`. It returns at once and does all its work a random moment later, so that
 * neither its reply nor the next one takes longer for an address that has an account.
 */
export function createResetMailer(app) {
  const underWay = new Set();
  app.addHook('onClose', () => Promise.all(underWay));

  async function send(email) {
    await sleep(randomInt(MAX_START_DELAY_MS));
    const account = await findAccount(app.db, email);
    const reset =
      account && (await addResetCode(app.db, account.id, app.now(), app.limits.resetCodesPerAccount));
    if (!reset) return;
    try {
      await app.sendMail(email, { subject: SUBJECT, text: text(reset.code) });
    } catch (error) {
      // A code that nobody received must not count against the next request.
      await withdrawResetCode(app.db, account.id, reset.code);
      throw error;
    }
  }

  return function mailResetCode(email) {
    const sending = send(email)
      .catch((error) => app.log.error({ reason: error.message }, 'A reset e-mail could not be sent'))
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  };
}
