import moment from 'moment';
// moment-hijri asks for this locale by name as it loads, which a phone's bundler cannot follow.
import 'moment/locale/ar-sa.js';
import momentHijri from 'moment-hijri';

// Both imports switch every user of moment to Arabic words and digits.
moment.locale('en');

const RAMADAN_MONTH_INDEX = 8;

/** Whether the daytime of a 'YYYY-MM-DD' date is in Ramadan by the Umm al-Qura calendar. */
export function isRamadan(date) {
  const [year, month, day] = date.split('-').map(Number);
  return momentHijri.iConvert.toHijri(year, month - 1, day).hm === RAMADAN_MONTH_INDEX;
}
