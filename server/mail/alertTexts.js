// The server does not know an admin's language, so each mail has both.
import { PRAYER_NAMES } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

const ARABIC_PRAYERS = { fajr: 'الفجر', dhuhr: 'الظهر', asr: 'العصر', maghrib: 'المغرب', isha: 'العشاء' };

const mail = (mosqueName, subject, english, arabic) => ({
  subject: `${mosqueName}: ${subject}`,
  text: `${mosqueName}

${english}
You can switch these mails off in the app's Settings.

${arabic}
يمكنك إيقاف هذه الرسائل من إعدادات التطبيق.
`,
});

export const offlineMail = (mosqueName) =>
  mail(
    mosqueName,
    'the hub is offline | وحدة المسجد غير متصلة',
    'The hub has been offline for 15 minutes. Check its power and its internet. It still calls the adhan if it has power.',
    'وحدة المسجد غير متصلة منذ 15 دقيقة. تحقق من الكهرباء والإنترنت. تواصل الوحدة رفع الأذان ما دامت الكهرباء تصلها.',
  );

export const backMail = (mosqueName) =>
  mail(
    mosqueName,
    'the hub is back | عادت وحدة المسجد',
    'The hub is online again.',
    'وحدة المسجد متصلة من جديد.',
  );

export function missedAdhanMail(mosqueName, alerts) {
  const lines = (toLine) => alerts.map(toLine).join('\n');
  const reason = (cause) => (cause ? ` ${new Refusal(cause).message}.` : '');
  return mail(
    mosqueName,
    'an adhan was missed | فات أذان',
    lines(
      ({ prayer, date, cause }) =>
        `The ${PRAYER_NAMES[prayer]} adhan of ${date} did not sound as it should.${reason(cause)}`,
    ),
    lines(
      ({ prayer, date }) =>
        `لم يُرفع أذان ${ARABIC_PRAYERS[prayer]} كما ينبغي يوم ${date}. تجد السبب في التطبيق.`,
    ),
  );
}
