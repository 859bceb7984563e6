// The native half of react-native-audio-api 0.13, as its Kotlin, Objective-C and C++ sources behave. The library's
// own JavaScript runs on top of it. Stand-ins for expo-notifications and the Opus module are here too.
import { AppState, NativeModules, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const listeners = new Map();
let lastListenerId = 0;

/** The state of the phone, which tests read and change. */
export const phone = {};

export function resetPhone() {
  for (const key of Object.keys(phone)) delete phone[key];
  Object.assign(phone, {
    permissions: { microphone: 'Granted', notifications: 'Granted' },
    answers: { microphone: 'Granted', notifications: 'Granted' },
    inputs: ['built-in'],
    calls: [],
    encodedFrames: [],
    recorder: null,
    notification: null,
    channels: {},
    alert: null,
  });
  AppState.currentState = 'active';
}

export const listenerCount = () => listeners.size;

/** AudioEventHandlerRegistry.cpp prints what a handler throws, and carries on. */
export function emit(name, event = {}, onlyId = null) {
  for (const [id, listener] of [...listeners]) {
    if (listener.name !== name || (onlyId !== null && id !== onlyId)) continue;
    try {
      listener.callback(event);
    } catch {
      // Swallowed, as on a phone.
    }
  }
}

class NativeRecorder {
  waiting = [];

  setOnAudioReady(format) {
    this.format = format;
    return { status: 'success' };
  }
  clearOnAudioReady() {
    this.format = null;
  }
  setOnError({ callbackId }) {
    this.errorId = callbackId;
  }
  clearOnError() {}

  async start() {
    phone.calls.push('start');
    if (phone.isMicrophoneBusy || phone.recorder)
      return { status: 'error', message: 'Failed to start stream' };
    phone.recorder = this;
    this.openedInputs = phone.inputs.join();
    return { status: 'success' };
  }

  async stop() {
    if (phone.recorder !== this) return { status: 'error', message: 'Recorder is not in recording state.' };
    phone.recorder = null;
    await null;
    if (this.waiting.length > 0) this.deliver(this.waiting.length);
    return { status: 'success', paths: [], size: 0, duration: 0 };
  }

  deliver(length) {
    const samples = Float32Array.from(this.waiting.splice(0, length));
    const buffer = {
      length,
      numberOfChannels: 1,
      sampleRate: 48000,
      duration: 0,
      getChannelData: () => samples,
    };
    if (this.format) emit('audioReady', { buffer, numFrames: length, when: 0 }, this.format.callbackId);
  }
}

function isSilenced() {
  if (!isAndroid) return false;
  return phone.isInCall || (AppState.currentState !== 'active' && !phone.isServiceRunning);
}

/** Sound reaches the microphone. `bufferLength` overrides the asked size, which the library does not promise. */
export function speak(samples, bufferLength = phone.recorder?.format.bufferLength) {
  const { recorder } = phone;
  if (!recorder || recorder.isHalted) return;
  const isSilent = isSilenced();
  for (const sample of samples) {
    recorder.waiting.push(isSilent ? 0 : sample);
    if (recorder.waiting.length >= bufferLength) recorder.deliver(bufferLength);
  }
}

export function lock() {
  AppState.currentState = 'background';
}

export function ring() {
  if (isAndroid && phone.observesInterruptions) emit('interruption', { type: 'began', shouldResume: false });
}

export function answerCall() {
  ring();
  phone.isInCall = true;
  if (isAndroid) return;
  phone.recorder.isHalted = true;
  phone.isSessionActive = false;
  if (phone.observesInterruptions) emit('interruption', { type: 'began', shouldResume: false });
}

/** Only iOS has an event for it. There the library restarts its engine, which a locked phone may refuse unreported. */
export function plugInMicrophone() {
  phone.inputs = [...phone.inputs, 'usb'];
  if (isAndroid || !phone.recorder) return;
  emit('routeChange', { reason: 'NewDeviceAvailable' });
  Object.assign(phone.recorder, { openedInputs: phone.inputs.join(), isHalted: phone.isMicrophoneBusy });
}

export function pressNotificationPause() {
  phone.recorder.isHalted = true;
  emit('recordingNotificationPause');
}

async function request(name) {
  phone.calls.push(`ask ${name}`);
  phone.permissions[name] = await phone.answers[name];
  return phone.permissions[name];
}

NativeModules.AudioAPIModule = {
  install() {
    Object.assign(globalThis, {
      createAudioRecorder: () => new NativeRecorder(),
      createAudioDecoder: () => ({}),
      createAudioFileUtils: () => ({}),
      AudioEventEmitter: {
        addAudioEventListener(name, callback) {
          const id = String(++lastListenerId);
          listeners.set(id, { name, callback });
          return id;
        },
        removeAudioEventListener: (name, id) => listeners.delete(id),
      },
    });
  },
  checkRecordingPermissions: async () => phone.permissions.microphone,
  requestRecordingPermissions: () => request('microphone'),
  getDevicesInfo: async () => ({ availableInputs: phone.inputs.map((id) => ({ id })) }),
  observeAudioInterruptions: (focus, enabled) => (phone.observesInterruptions = enabled),
  setAudioSessionOptions(category, mode, options, allowHaptics) {
    phone.calls.push('session');
    phone.wantedSession = { category, mode, options, allowHaptics };
    if (phone.isSessionActive) phone.session = phone.wantedSession;
  },
  async setAudioSessionActivity(isActive) {
    if (isActive) phone.session = phone.wantedSession;
    if (isActive && phone.isInCall) throw new Error('The audio session is in use');
    phone.isSessionActive = isActive;
    if (isActive) emit('routeChange', { reason: 'CategoryChange' });
  },
  /** Reports success even when Android has refused to start the service. */
  async showNotification(type, key, options) {
    phone.calls.push('session');
    phone.notification = options;
    phone.isServiceRunning = AppState.currentState === 'active' && phone.permissions.microphone === 'Granted';
    return { success: true };
  },
  async hideNotification() {
    Object.assign(phone, { notification: null, isServiceRunning: false });
    return { success: true };
  },
};

export const fakeNotifications = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id, channel) => (phone.channels[id] = channel),
  getPermissionsAsync: async () => ({
    granted: phone.permissions.notifications === 'Granted',
    canAskAgain: phone.permissions.notifications === 'Undetermined',
  }),
  requestPermissionsAsync: () => request('notifications'),
  async scheduleNotificationAsync({ content, trigger }) {
    phone.alert = { ...content, channel: phone.channels[trigger?.channelId] };
  },
  dismissNotificationAsync: async () => (phone.alert = null),
};

/** A packet holds the number of its frame in `phone.encodedFrames`. */
export const fakeOpus = {
  open: (bitsPerSecond) => (phone.opusBitrate = bitsPerSecond),
  close: () => (phone.opusBitrate = null),
  encode(samples, packet) {
    if (!phone.opusBitrate || samples.length !== 480) throw new Error('Opus: bad call');
    new DataView(packet.buffer).setUint32(0, phone.encodedFrames.push(samples.slice()) - 1);
    return packet.length;
  },
};
