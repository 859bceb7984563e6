import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { byId, press, showScreen } from './broadcasting';
import { THEMES } from '../../constants/themes';
import * as session from '../../utils/live/liveSession';

const AT = '2027-01-07T05:59:00.000Z';
const RED = { backgroundColor: THEMES.green.colors.onAir };
const ON_AIR = { phase: 'onAir', broadcastId: 'mine', mode: 'internet', onAirAtMs: Date.parse(AT) };
const OUTAGE = { link: 'phone', keptSec: 3, isLosing: false, givesUpInSec: 27 };

const showLive = (live, hub) => showScreen('Live', { live: { ...ON_AIR, ...live }, hub });
const showEnded = (code, live, hub) => showLive({ phase: 'ended', problem: { code }, ...live }, hub);
const failedHub = (broadcastId) => ({
  broadcastState: 'error',
  error: { code: 'radio_dropped', at: AT, broadcastId },
});

test.each([
  [{ phase: 'reconnecting', outage: OUTAGE }, 'Reconnecting', /server is out of reach.*words are kept/],
  [{ phase: 'reconnecting', outage: { ...OUTAGE, link: 'mosque' } }, 'Reconnecting', /hub is cut off/],
  [{ phase: 'reconnecting', outage: { ...OUTAGE, isLosing: true } }, 'Reconnecting', /being lost/],
  [{ phase: 'stopping', outage: OUTAGE }, 'Finishing', /will not play/],
  [{ isMuted: true }, 'Muted', /Nobody can hear you/],
])('%j is not red, and says why', async (change, state, warning) => {
  const { changeLive } = await showLive();
  expect(byId('live-disc')).toHaveStyle(RED);
  await changeLive(change);
  expect(byId('live-disc')).not.toHaveStyle(RED);
  expect(byId('live-phase')).toHaveTextContent(state);
  expect(byId('live-warning')).toHaveTextContent(warning);
  expect(screen.queryByTestId('live-hint')).toBeNull();
});

test.each([
  [
    { behindSec: 3, kbps: 24, lostSec: 2 },
    /3\ss\sbehind · Lower\squality · 2\ss/,
    'Jump to now',
    'jumpToNow',
  ],
  [{ minutesLeft: 15 }, /in 15 minutes/, 'Add time', 'renewLive'],
  [{ minutesLeft: 15, warnings: ['radio_not_unkeyed'] }, /Check it now/, 'Add time', 'renewLive'],
  [{ minutesLeft: 3, silentEndsInSec: 40, isMuted: true }, /Nobody is speaking/, 'I am here', 'stillHere'],
  [{}, /Al-Noor can hear you/, 'Mute', 'muteLive'],
])('%j reads %s and offers "%s"', async (live, text, button, action) => {
  await showLive(live);
  expect(screen.getByText(text)).toBeOnTheScreen();
  await press(button);
  expect({ ...session }[action]).toHaveBeenCalledTimes(1);
});

test('a ticked skip is certain only once the hub holds it', async () => {
  const { changeLive } = await showLive({ waitingAdhan: 'maghrib' });
  await press(/Skip it/, 'checkbox');
  expect(session.skipAdhan).toHaveBeenCalledWith('maghrib');
  await changeLive({ skip: { prayer: 'maghrib', isConfirmed: false } });
  expect(byId('live-adhan')).toHaveTextContent(/does not know yet/);
  await changeLive({ skip: { prayer: 'maghrib', isConfirmed: true } });
  expect(byId('live-adhan')).toHaveTextContent(/will not play/);
  await changeLive({ phase: 'reconnecting', outage: OUTAGE });
  expect(byId('live-adhan')).toHaveTextContent(/may play/);
});

test('sound that was lost earlier does not hide how the link is now', async () => {
  await showLive({ lostSec: 4 });
  expect(byId('live-link')).toHaveTextContent(/Good connection · 4\ss/);
});

test('when the radio fails and the loudspeakers go on, Live follows their meter and their volume', async () => {
  const broadcast = { id: 'mine', kind: 'live', outputs: ['speaker'] };
  await showLive(
    { mode: 'radio' },
    { broadcastState: 'live', broadcast, volumes: { speaker: 0, radio: 100 } },
  );
  expect(screen.getByText('At the mosque')).toBeOnTheScreen();
  expect(byId('live-warning')).toHaveTextContent(/volume is at 0/);
});

test.each([
  ['Stop and play the adhan', null],
  ['Stop and skip it', 'maghrib'],
])('Stop asks about a waiting adhan: %s', async (choice, skipped) => {
  await showLive({ waitingAdhan: 'maghrib' });
  await press('Stop');
  expect(session.stopLive).not.toHaveBeenCalled();
  await press(choice);
  expect(session.skipAdhan).toHaveBeenCalledWith(skipped);
  expect(session.stopLive).toHaveBeenCalled();
});

test('a refused microphone is explained, with a way to Settings and back on air', async () => {
  await showEnded('permission_denied', { onAirAtMs: null });
  expect(screen.getByText(/Going live needs the microphone/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Try again');
  expect(session.goLive).toHaveBeenCalledWith(expect.objectContaining({ errorAt: undefined }));
});

test('Expo Go is told what it needs, and offered no retry', async () => {
  await showEnded('needs_development_build', { onAirAtMs: null });
  expect(screen.queryByTestId('live-again')).toBeNull();
  await press('Back to Home');
  expect(byId('go-live')).toBeOnTheScreen();
});

test('the speaker is told who stopped them, what was lost, and of a radio still keyed', async () => {
  await showEnded(
    'stopped',
    { stoppedByName: 'Yusuf', lostSec: 4 },
    { troubles: [{ code: 'radio_not_unkeyed' }] },
  );
  expect(byId('live-problem')).toHaveTextContent(/You are off air.*Yusuf stopped.*4\ss of sound lost/);
  expect(byId('urgent-trouble')).toHaveTextContent(/Check it now/);
});

test('going live again clears my own error, and keeps the audience and the skip', async () => {
  await showEnded('radio_dropped', { to: 'all', skip: { prayer: 'asr' } }, failedHub('mine'));
  await press('Call them again');
  expect(session.goLive).toHaveBeenCalledWith(
    expect.objectContaining({ errorAt: AT, to: 'all', skipAdhan: 'asr' }),
  );
});

test("another's error is shown before a tap can acknowledge it", async () => {
  await showEnded('unacknowledged_error', { onAirAtMs: null }, failedHub('theirs'));
  expect(byId('hub-error')).toHaveTextContent(/transmitter switched off/);
  expect(byId('live-again')).toHaveTextContent(/Acknowledge and go live/);
});
