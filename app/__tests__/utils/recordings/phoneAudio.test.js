// The phone's previews and recorder, against a stand-in for expo-av. The browser's run in Chromium.
import { act, renderHook } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { AppState, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { MAX_RECORDING_SEC } from '../../../../core/records.js';
import { usePreview } from '../../../hooks/usePreview';
import { useRecorder } from '../../../hooks/useRecorder';
import { liveChanged } from '../../../redux/liveSlice';
import { createStore } from '../../../redux/store';
import { releaseAudio } from '../../../utils/recordings/releaseAudio';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('expo-av', () => ({
  Audio: {
    Sound: jest.fn(),
    Recording: jest.fn(),
    RecordingOptionsPresets: jest.requireActual('expo-av/build/Audio/RecordingConstants')
      .RecordingOptionsPresets,
    requestPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(async () => {}),
  },
}));

const TRIMMED = { recording: { id: 'r', format: 'm4a', durationSec: 180 }, startSec: 10, endSec: 20 };
let store, sounds, recording;

const settle = (work) =>
  act(async () => {
    work();
    await new Promise((resolve) => setTimeout(resolve));
  });
const goLive = () => settle(() => store.dispatch(liveChanged({ phase: 'starting' })));
const show = (useHook) =>
  renderHook(useHook, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });

function fakeSound() {
  const sound = {
    isLoaded: false,
    loadAsync: jest.fn(async () => {
      await new Promise((resolve) => (sound.arrive = resolve));
      sound.isLoaded = true;
    }),
    playAsync: jest.fn(async () => {}),
    unloadAsync: async () => (sound.isLoaded = false),
    setOnPlaybackStatusUpdate: (listener) => (sound.report = listener),
  };
  sounds.push(sound);
  return sound;
}

beforeEach(() => {
  jest.clearAllMocks();
  sounds = [];
  store = createStore({
    preferences: { serverUrl: 'https://mosque.example.org' },
    session: { token: 'secret', user: { id: 'me' } },
  });
  recording = {
    prepareToRecordAsync: async () => {},
    getAvailableInputs: async () =>
      ['BluetoothHFP', 'MicrophoneBuiltIn', 'CarAudio'].map((type) => ({ type, uid: type })),
    setInput: async (uid) => (recording.input = uid),
    startAsync: async () => (recording.startedOn = recording.input),
    setProgressUpdateInterval() {},
    getURI: () => 'file:///take.m4a',
    stopAndUnloadAsync: jest.fn(async () => ({ durationMillis: 0 })),
    setOnRecordingStatusUpdate: (listener) => (recording.report = listener),
  };
  Audio.Sound.mockImplementation(fakeSound);
  Audio.Recording.mockImplementation(() => recording);
  Audio.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('a preview', () => {
  async function startPreview() {
    const { result } = show(usePreview);
    await settle(() => result.current.play(TRIMMED));
    return result;
  }

  test('streams with the bearer header, from the start of the trim to its end', async () => {
    const result = await startPreview();
    const [sound] = sounds;
    const [source, status] = sound.loadAsync.mock.calls[0];
    expect(source.uri).toBe('https://mosque.example.org/recordings/r/file');
    expect([source.headers.Authorization, status.positionMillis]).toEqual(['Bearer secret', 10_000]);
    await settle(sound.arrive);
    await settle(() => sound.report({ isLoaded: true, isPlaying: true, positionMillis: 19_900 }));
    expect(result.current.preview.positionSec).toBe(19);
    await settle(() => sound.report({ isLoaded: true, isPlaying: true, positionMillis: 20_000 }));
    expect([result.current.preview, sound.isLoaded]).toEqual([null, false]);
  });

  test('that is still loading holds nobody up, and never sounds', async () => {
    const result = await startPreview();
    await act(releaseAudio);
    await settle(sounds[0].arrive);
    expect(sounds[0].playAsync).not.toHaveBeenCalled();
    expect([result.current.preview, sounds[0].isLoaded]).toEqual([null, false]);
  });

  test('gives way to the next one', async () => {
    const result = await startPreview();
    await settle(sounds[0].arrive);
    await settle(() => result.current.play({ ...TRIMMED, recording: { id: 'next' } }));
    await settle(sounds[1].arrive);
    expect([result.current.preview.id, ...sounds.map(({ isLoaded }) => isLoaded)]).toEqual([
      'next',
      false,
      true,
    ]);
  });

  test('ends on going live, after which expo-av is left alone', async () => {
    const result = await startPreview();
    await settle(sounds[0].arrive);
    await goLive();
    await settle(() => result.current.play(TRIMMED));
    expect(sounds.map(({ isLoaded }) => isLoaded)).toEqual([false]);
    expect(Audio.setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  test('that fails says so', async () => {
    const result = await startPreview();
    await settle(sounds[0].arrive);
    await settle(() => sounds[0].report({ isLoaded: false, error: 'Source error' }));
    expect(result.current.preview.error.message).toBe('Source error');
  });
});

describe('a recording', () => {
  const onRecorded = jest.fn();
  const reach = (seconds) =>
    recording.report({ isRecording: true, durationMillis: seconds * 1000, metering: -20 });

  async function startRecording() {
    const hook = show(() => useRecorder(onRecorded));
    await settle(hook.result.current.start);
    return hook;
  }

  function leaveOnAndroid() {
    const [, listener] = AppState.addEventListener.mock.calls.at(-1);
    listener('background');
  }

  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['Stop', (result) => result.current.stop(), 65, undefined],
    ['a phone call', () => recording.report({ isRecording: false }), 65, 'interrupted'],
    ['leaving the app on Android', leaveOnAndroid, 65, 'interrupted'],
    ['releaseAudio', releaseAudio, 65, undefined],
    ['the longest length', () => reach(MAX_RECORDING_SEC - 60), MAX_RECORDING_SEC - 60, 'limit'],
  ])('is kept when %s ends it', async (cause, end, durationSec, note) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { result } = await startRecording();
    await settle(() => reach(65));
    expect(result.current).toMatchObject({ phase: 'recording', elapsedSec: 65 });
    await settle(() => end(result));
    expect(onRecorded.mock.calls).toEqual([[{ uri: 'file:///take.m4a', durationSec }]]);
    expect([result.current.phase, result.current.note]).toEqual(['idle', note]);
    expect(recording.stopAndUnloadAsync).toHaveBeenCalledTimes(1);
  });

  test('on iOS is not made through a Bluetooth microphone', async () => {
    await startRecording();
    expect(recording.startedOn).toBe('MicrophoneBuiltIn');
  });

  test('closes the microphone with its screen', async () => {
    const { unmount } = await startRecording();
    await settle(unmount);
    expect(recording.stopAndUnloadAsync).toHaveBeenCalledTimes(1);
  });

  test('does not start without permission, or on air', async () => {
    Audio.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const { result } = await startRecording();
    expect(result.current.note).toBe('permission_denied');
    await goLive();
    await settle(result.current.start);
    expect(Audio.Recording).not.toHaveBeenCalled();
  });
});
