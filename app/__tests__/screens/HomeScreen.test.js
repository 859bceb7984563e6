// Home's rarer states, under the phone's own renderer. The common ones run in Chromium against a real hub.
import { screen } from '@testing-library/react-native';
import { byId, hubWith, MOSQUE, pass, press, showScreen } from './broadcasting';
import { STATUS_LIFETIME_MS } from '../../utils/hubStatus';
import { goLive, stopLive } from '../../utils/live/liveSession';

const AT = '2027-01-07T05:59:00.000Z';
const BROADCAST = { id: 'b', kind: 'live', userId: 'bilal', userName: 'Bilal', elapsedMs: 65_000 };
const LIVE = { broadcastState: 'live', broadcast: BROADCAST };
const FAILED = { broadcastState: 'error', error: { code: 'radio_dropped', at: AT, broadcastId: 'b' } };
const ENDED_HERE = { phase: 'ended', broadcastId: 'b', problem: { code: 'radio_dropped' } };

const showHome = (hub, options) => showScreen('Sections', { hub, ...options });

test('shows who is live and for how long, and another official may not stop them', async () => {
  await showHome(LIVE, { mosque: { role: 'official', perms: ['live'] } });
  await pass(2_500);
  expect(screen.getByText('Started by Bilal')).toBeOnTheScreen();
  expect(screen.getByText('1:07')).toBeOnTheScreen();
  expect(screen.queryByTestId('stop')).toBeNull();
  expect(screen.getByText(/Only the person who started it/)).toBeOnTheScreen();
  expect(byId('go-live')).toBeDisabled();
  expect(byId('volume-speaker-down')).toBeDisabled();
});

test('stops showing a broadcast once polls go unanswered, before they time out', async () => {
  const { server } = await showHome(LIVE);
  server.replies.hub = new Promise(() => {});
  await pass(STATUS_LIFETIME_MS + 100);
  expect(byId('broadcast-state')).toHaveTextContent('One moment');
  expect(screen.queryByTestId('on-air')).toBeNull();
});

test("does not show an offline hub's last broadcast or mode as current", async () => {
  await showHome({ ...LIVE, online: false, lastSeen: AT });
  expect(byId('hub-state')).toHaveTextContent(/Last seen/);
  expect(screen.queryByTestId('on-air')).toBeNull();
  expect(byId('mode-internet')).not.toBeChecked();
});

test('shows a new mode only once the hub confirms it', async () => {
  const { server } = await showHome();
  let confirm;
  server.replies['hub/mode'] = new Promise((resolve) => (confirm = resolve));
  await press('Radio', 'radio');
  expect(byId('mode-internet')).toBeChecked();
  expect(byId('mode-radio')).toBeDisabled();

  confirm(hubWith({ mode: 'radio' }));
  await pass(100);
  expect(byId('mode-radio')).toBeChecked();
  expect(byId('hub-mode')).toHaveTextContent(/98\.5 MHz/);
});

test('quick taps on a volume add up in order, and it shows only what the hub confirmed', async () => {
  const { server } = await showHome({ hardware: { speaker: 'real', radio: 'none', relays: 'none' } });
  let confirm;
  server.replies['hub/volume'] = new Promise((resolve) => (confirm = resolve));
  await press('Quieter');
  await press('Quieter');
  expect(byId('volume-speaker')).toHaveTextContent('100%');
  expect(server.posts).toHaveLength(1);

  confirm(hubWith({ volumes: { speaker: 80, radio: 100 } }));
  await pass(100);
  expect(server.posts.map(([, { percent }]) => percent)).toEqual([90, 80]);
  expect(byId('volume-speaker')).toHaveTextContent('80%');
});

test("names an error's cause, and one tap acknowledges that error and goes live", async () => {
  await showHome(FAILED);
  expect(screen.getByText('The transmitter switched off by itself')).toBeOnTheScreen();
  expect(byId('play-recording')).toBeDisabled();
  await press('Acknowledge and go live');
  expect(goLive).toHaveBeenCalledWith(expect.objectContaining({ errorAt: AT }));
});

test('another speaker who is cut off may come back, and Go Live does not end that', async () => {
  await showHome({ ...FAILED, error: { code: 'sender_lost', at: AT, userId: 'bilal', continuable: true } });
  expect(byId('hub-error')).toHaveTextContent(/may continue by itself/);
  expect(byId('go-live')).toBeDisabled();
});

test('the end of my broadcast never stands over a red panel, and goes with Acknowledge', async () => {
  const { server } = await showHome(LIVE, { live: ENDED_HERE });
  expect(byId('on-air-bar')).toHaveTextContent(/Your microphone is off/);
  expect(screen.queryByTestId('on-air')).toBeNull();

  Object.assign(server.replies, { hub: hubWith(FAILED), 'hub/acknowledge': hubWith() });
  await pass(5_000);
  await press('Acknowledge');
  expect(server.posts).toEqual([['hub/acknowledge', { errorAt: AT }]]);
  expect(screen.queryByTestId('on-air-bar')).toBeNull();
});

test('my own broadcast has a Stop, also while the hub counts it as broken', async () => {
  await showHome(FAILED, { live: { phase: 'reconnecting', outage: { link: 'phone' } } });
  expect(screen.queryByTestId('acknowledge')).toBeNull();
  await press('Stop');
  expect(stopLive).toHaveBeenCalled();
});

test('a recording that the hub is still fetching shows its progress', async () => {
  const broadcast = { ...BROADCAST, kind: 'recording', title: 'Sermon', downloadPercent: 42.7 };
  await showHome({ broadcastState: 'connecting', broadcast });
  expect(byId('download')).toHaveTextContent(/downloading it \(42%\)/);
});

test('warns of all that threatens the adhan', async () => {
  await showHome({
    waitingAdhan: 'asr',
    clockTrusted: false,
    missingRecordings: ['fajr'],
    troubles: [{ code: 'config_refused' }, { code: 'radio_not_unkeyed' }],
    adhanAlerts: [{ date: '2027-01-06', prayer: 'dhuhr', outcome: 'missed', cause: 'hub_not_ready' }],
    hardware: { speaker: 'real', radio: 'simulated', relays: 'none' },
  });
  const warnings = [
    /Hub needs attention/,
    /Check it now/,
    /refused the latest settings/,
    /Asr adhan is waiting, and will follow/,
    /not sure of the time/,
    /recording for Fajr/,
    /Dhuhr adhan was missed/,
    /Simulated: transmitter/,
  ];
  for (const warning of warnings) expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('an adhan that the hub will skip is not said to follow', async () => {
  await showHome({ ...LIVE, waitingAdhan: 'asr', skippedAdhan: 'asr' });
  expect(byId('held-adhan')).toHaveTextContent(/will not follow/);
});

test.each([
  [{}, /will play automatically/],
  [{ hasSettings: false }, /does not have the latest settings/],
  [{ online: false, hasSettings: false }, /does not have the latest settings/],
  [{ online: false }, /only if the hub has power/],
  [{ adhansDone: [{ date: '2027-01-07', prayer: 'dhuhr' }] }, /will not play/],
  [{ adhansDone: [{ date: '2027-01-06', prayer: 'dhuhr' }] }, /will play automatically/],
  [{ missingRecordings: ['dhuhr'] }, /recording yet/],
  [{ troubles: [{ code: 'volume_off' }] }, /may not sound/],
])('with %j, the next adhan reads %s', async (hub, promise) => {
  await showHome(hub);
  expect(byId('adhan-outlook')).toHaveTextContent(promise);
});

test("Friday's Dhuhr is Jumu'ah, at its own time and with its own switch", async () => {
  jest.setSystemTime(Date.parse('2027-01-08T06:00:00Z'));
  await showHome({}, { mosque: { friday: { dhuhr: '13:00', autoPlay: false } } });
  expect(byId('next-prayer')).toHaveTextContent(/Jumu'ah 13:00.*Time left.*No automatic adhan/);
});

test("the mosque picker gives each hub's state, or what is wrong with it", async () => {
  const lines = [
    [{}, /Hub online/],
    [LIVE, /On air/],
    [{ troubles: [{ code: 'volume_off' }] }, /volume is at 0/],
    [{ clockTrusted: false }, /not sure of the time/],
    [{ online: false, troubles: [{ code: 'volume_off' }] }, /Hub offline/],
    [{ online: false, troubles: [{ code: 'hub_outdated' }] }, /Update this hub/],
  ];
  const mosques = lines.map(([hub], index) => ({ ...MOSQUE, id: `m${index}`, hub: hubWith(hub) }));
  await showScreen('Picker', { replies: { mosques } });
  const shown = screen.getAllByTestId('hub-state');
  for (const [index, [, text]] of lines.entries()) expect(shown[index]).toHaveTextContent(text);
});
