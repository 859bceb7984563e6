import { fireEvent, screen } from '@testing-library/react-native';
import { byId, MOSQUE, pass, press, showScreen } from './broadcasting';
import { computeDay } from '../../../core/prayerTimes.js';
import { goLive } from '../../utils/live/liveSession';

const MINUTE_MS = 60_000;
const MAGHRIB_MS = Date.parse(computeDay(MOSQUE, '2027-01-07').maghrib);
const later = (minutes) => ({ maghrib: new Date(MAGHRIB_MS + minutes * MINUTE_MS).toISOString() });
const FOLLOWERS = [
  { id: 'east', name: 'East', online: true, times: later(-1) },
  { id: 'west', name: 'West', online: true, times: later(2) },
  { id: 'new', name: 'New', online: false, times: null },
];
const ADHAN = { id: 'a', title: 'Makkah', category: 'adhan' };

const showCentre = (route, params, mosque) =>
  showScreen(route, {
    params,
    mosque: { followerCount: 3, ...mosque },
    replies: { followers: FOLLOWERS, recordings: [ADHAN] },
  });
const expectCall = (call) => expect(goLive).toHaveBeenCalledWith(expect.objectContaining(call));

test('Go Live starts from this mosque alone, and its button counts those who will hear', async () => {
  await showCentre('Sections');
  await press('Go Live');
  expect(byId('audience-here')).toBeChecked();
  expect(byId('start-call')).toHaveTextContent(/Go Live here/);
  await press('Choose', 'radio');
  expect(byId('start-call')).toBeDisabled();
  await press('All', 'radio');
  expect(byId('reach')).toHaveTextContent(/2 of 3/);
  await press('Go Live in 3 mosques');
  expectCall({ to: 'all', skipAdhan: undefined });
});

test('without the permission, Go Live at a centre is as anywhere else', async () => {
  await showScreen('Sections', { mosque: { followerCount: 3, role: 'official', perms: ['live'] } });
  await press('Go Live');
  expect(goLive.mock.calls[0][0].to).toBeUndefined();
});

test.each([
  ['a mosque', {}],
  ['a studio with no location', { lat: null, lng: null }],
])('an adhan from %s asks until the last of its audience has reached the time', async (_, centre) => {
  jest.setSystemTime(MAGHRIB_MS + MINUTE_MS);
  await showCentre('Audience', undefined, centre);
  await press('All', 'radio');
  await press('This is the Maghrib adhan', 'checkbox');
  await press('Go Live in 3 mosques');
  expect(byId('dialog')).toHaveTextContent(/not yet time in every mosque/);
  expect(goLive).not.toHaveBeenCalled();
  jest.setSystemTime(MAGHRIB_MS + 2 * MINUTE_MS);
  await pass(1000);
  await press('Start');
  expectCall({ to: 'all', skipAdhan: 'maghrib' });
});

test('a mosque that is left out does not hold back an adhan recording, which is marked by itself', async () => {
  jest.setSystemTime(MAGHRIB_MS + MINUTE_MS);
  const { server } = await showCentre('Audience', { recordingId: ADHAN.id });
  await press('Choose', 'radio');
  await press('East', 'checkbox');
  await press('Play in 2 mosques');
  expect(server.posts).toEqual([['hub/play', { recordingId: 'a', to: ['east'], skipAdhan: 'maghrib' }]]);
});

test('the list follows a call that breaks off and continues', async () => {
  const call = (running, state) => ({ running, mosques: [{ id: 'east', name: 'East', state }] });
  const { server } = await showScreen('Call', {
    params: { broadcastId: 'b' },
    hub: { broadcastState: 'error', error: { code: 'sender_lost', broadcastId: 'b', continuable: true } },
    replies: { 'calls/b': call(false, 'failed') },
  });
  server.replies['calls/b'] = call(true, 'sounding');
  await pass(3500);
  expect(byId('call-summary')).toHaveTextContent('Sounding in 1 of 1');
});

test("of a city's mosques, the silent ones come first, few are drawn, and any can be found", async () => {
  const mosques = Array.from({ length: 3538 }, (_, index) => ({
    id: `m${index}`,
    name: `مسجد الرحمة ${index}`,
    ...(index === 3000 ? { state: 'failed', cause: 'busy' } : { state: 'sounding' }),
  }));
  await showScreen('Call', {
    params: { broadcastId: 'b' },
    replies: { 'calls/b': { running: true, mosques } },
  });
  const rows = () => screen.getAllByTestId('mosque-row');
  expect(byId('call-summary')).toHaveTextContent('Sounding in 3537 of 3538');
  expect(rows()[0]).toHaveTextContent(/3000Busy with its own broadcast/);
  expect(rows().length).toBeLessThan(100);
  fireEvent.changeText(byId('search'), 'الرحمه ٢٩٩٩');
  await pass(100);
  expect(rows()).toHaveLength(1);
});
