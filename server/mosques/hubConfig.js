import { listDevices } from '../devices/store.js';
import { listMembers } from '../members/store.js';
import { findRecordings, toHubRecording } from '../recordings/store.js';
import { readSettings } from './store.js';

/** All that a hub needs to work alone: the `config` of docs/protocol.md. */
export async function buildHubConfig(db, mosqueId) {
  const { settings, schedule, sound, centreId } = await readSettings(db, mosqueId);
  const recordings = await findRecordings(db, schedule.map((row) => row.recordingId).filter(Boolean));
  const members = await listMembers(db, mosqueId);
  const devices = await listDevices(db, mosqueId);
  return {
    mosqueId,
    members: members.map(({ userId, displayName, role, perms }) => ({ userId, displayName, role, perms })),
    centre: centreId && { id: centreId },
    settings,
    sound,
    schedule: schedule.map(({ recordingId, ...row }) => {
      const recording = recordings.find(({ id }) => id === recordingId);
      return { ...row, recording: recording ? toHubRecording(recording) : null };
    }),
    devices: devices.map(({ id, name, relayChannel, isAmplifier, warmUpSec, rules }) => {
      return { id, name, relayChannel, isAmplifier, warmUpSec, rules };
    }),
  };
}
