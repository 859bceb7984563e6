// Home's rarer states, under the phone's own renderer. The common ones run in Chromium against a real hub.
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Alerts from '../../components/home/Alerts';
import BroadcastCard from '../../components/home/BroadcastCard';
import ModeCard from '../../components/home/ModeCard';
import Providers from '../../components/Providers';
import { MosqueContext } from '../../hooks/useMosque';
import { createStore } from '../../redux/store';
import { STATUS_LIFETIME_MS } from '../../utils/hubStatus';
import { createQueryClient } from '../../utils/queryClient';

jest.mock('../../hooks/useLiveSession', () => ({ useLiveOpener: () => mockOpenLive }));
const mockOpenLive = jest.fn();

const IDLE = {
  online: true,
  mode: 'internet',
  broadcastState: 'idle',
  broadcast: null,
  error: null,
  radioFrequencyMHz: 98.5,
  hardware: { speaker: 'real', radio: 'real', relays: 'none' },
  adhanAlerts: [],
  missingRecordings: [],
  clockTrusted: true,
};
const LIVE = {
  broadcastState: 'live',
  broadcast: { id: 'b', kind: 'live', userId: 'bilal', userName: 'Bilal', elapsedMs: 65_000 },
};

const reply = (body) => ({ status: 200, text: async () => JSON.stringify(body) });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (testID) => screen.getByTestId(testID);

async function showHome(status, member = { role: 'admin', perms: [] }) {
  global.fetch = jest.fn(async () => reply({ ...IDLE, ...status }));
  const store = createStore({
    preferences: { language: 'en', serverUrl: 'https://mosque.example.org' },
    session: { token: 't', user: { id: 'me' } },
  });
  const schedule = [{ prayer: 'fajr', autoPlay: true, recordingId: 'r' }];
  render(
    <Providers store={store} queryClient={createQueryClient()}>
      <MosqueContext.Provider value={{ id: 'm', timezone: 'UTC', schedule, ...member }}>
        <NavigationContainer>
          <BroadcastCard />
          <Alerts />
          <ModeCard />
        </NavigationContainer>
      </MosqueContext.Provider>
    </Providers>,
  );
  await pass(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('shows who is live and for how long, and only an admin may stop them', async () => {
  await showHome(LIVE, { role: 'official', perms: ['live'] });
  await pass(2_500);
  expect(screen.getByText('Started by Bilal')).toBeOnTheScreen();
  expect(screen.getByText('1:07')).toBeOnTheScreen();
  expect(screen.queryByTestId('stop')).toBeNull();
  expect(screen.getByText(/Only the person who started it/)).toBeOnTheScreen();
  expect(button('go-live')).toBeDisabled();
});

test('stops showing a broadcast once polls go unanswered, before they time out', async () => {
  await showHome(LIVE);
  global.fetch.mockImplementation(() => new Promise(() => {}));
  await pass(STATUS_LIFETIME_MS + 100);
  expect(button('broadcast-state')).toHaveTextContent('One moment');
  expect(screen.queryByTestId('on-air')).toBeNull();
});

test("does not show an offline hub's last broadcast or mode as current", async () => {
  await showHome({ ...LIVE, online: false, lastSeen: new Date().toISOString() });
  expect(button('hub-state')).toHaveTextContent(/Last seen/);
  expect(screen.queryByTestId('on-air')).toBeNull();
  expect(button('mode-internet')).not.toBeChecked();
});

test('shows a new mode only once the hub confirms it', async () => {
  await showHome({});
  let confirm;
  global.fetch.mockImplementationOnce(() => new Promise((resolve) => (confirm = resolve)));
  fireEvent.press(button('mode-radio'));
  await pass(1_000);
  expect(button('mode-internet')).toBeChecked();
  expect(button('mode-radio')).toBeDisabled();

  confirm(reply({ ...IDLE, mode: 'radio' }));
  await pass(100);
  expect(button('mode-radio')).toBeChecked();
  expect(button('hub-mode')).toHaveTextContent(/98\.5 MHz/);
});

test("names an error's cause, and one tap acknowledges it and goes live", async () => {
  await showHome({ broadcastState: 'error', error: { code: 'radio_dropped', at: new Date().toISOString() } });
  expect(screen.getByText('The transmitter switched off by itself')).toBeOnTheScreen();
  expect(button('play-recording')).toBeDisabled();
  fireEvent.press(screen.getByText('Acknowledge and go live'));
  expect(mockOpenLive).toHaveBeenCalledWith({ acknowledge: true });
});

test('a double tap on Stop does not land on Go Live', async () => {
  await showHome({ broadcastState: 'playing', broadcast: { ...LIVE.broadcast, kind: 'test' } });
  global.fetch.mockImplementation(async () => reply(IDLE));
  fireEvent.press(button('stop'));
  await pass(200);
  expect(button('broadcast-state')).toHaveTextContent('Idle');
  expect(button('go-live')).toBeDisabled();
  await pass(1_000);
  expect(button('go-live')).toBeEnabled();
});

test('warns of all that threatens the adhan', async () => {
  await showHome({
    waitingAdhan: 'asr',
    clockTrusted: false,
    missingRecordings: ['r'],
    adhanAlerts: [{ date: '2027-01-06', prayer: 'dhuhr', outcome: 'missed', cause: 'hub_not_ready' }],
    hardware: { ...IDLE.hardware, radio: 'simulated' },
  });
  const warnings = [
    /Asr adhan is waiting/,
    /not sure of the time/,
    /recording for Fajr/,
    /Dhuhr adhan was missed/,
    /Simulated: transmitter/,
  ];
  for (const warning of warnings) expect(screen.getByText(warning)).toBeOnTheScreen();
});
