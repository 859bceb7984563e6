import { sql } from 'kysely';

const statements = ({ SERIAL }) => [
  `create table users (
    id text primary key,
    email text not null unique,
    display_name text not null,
    password_hash text not null,
    created_at bigint not null
  )`,

  `create table sessions (
    token_hash text primary key,
    user_id text not null references users (id),
    last_used_at bigint not null
  )`,
  'create index sessions_by_user on sessions (user_id)',

  `create table reset_codes (
    user_id text not null references users (id),
    code_hash text not null,
    expires_at bigint not null,
    primary key (user_id, code_hash)
  )`,

  `create table mosques (
    id text primary key,
    name text not null,
    revision integer not null default 0,
    lat double precision,
    lng double precision,
    timezone text not null default 'UTC',
    calc_method text not null default 'MWL',
    asr_method text not null default 'standard',
    high_latitude_rule text not null default 'angle',
    offsets text not null default '{"fajr":0,"dhuhr":0,"asr":0,"maghrib":0,"isha":0}',
    log_count integer not null default 0,
    created_by text not null references users (id),
    created_at bigint not null
  )`,
  'create index mosques_by_creator on mosques (created_by)',

  `create table members (
    mosque_id text not null references mosques (id),
    user_id text not null references users (id),
    role text not null,
    perms text not null,
    joined_at bigint not null,
    primary key (mosque_id, user_id)
  )`,
  'create index members_by_user on members (user_id)',

  `create table invites (
    code_hash text primary key,
    mosque_id text not null references mosques (id),
    perms text not null,
    created_by text not null references users (id),
    expires_at bigint not null,
    used_by text references users (id)
  )`,
  'create index invites_by_mosque on invites (mosque_id)',

  `create table hubs (
    id text primary key,
    secret_hash text not null unique,
    mosque_id text references mosques (id),
    revoked integer not null default 0,
    pairing_code_hash text unique,
    pairing_expires_at bigint,
    last_seen bigint,
    status text,
    created_at bigint not null
  )`,
  'create index hubs_by_mosque on hubs (mosque_id)',

  `create table recordings (
    id text primary key,
    mosque_id text not null references mosques (id),
    title text not null,
    category text not null,
    file_key text not null unique,
    format text not null,
    sha256 text not null,
    size_bytes bigint not null,
    duration_sec integer not null,
    trim_start_sec integer not null,
    trim_end_sec integer not null,
    created_by text not null references users (id),
    created_at bigint not null,
    updated_at bigint not null
  )`,
  'create index recordings_by_mosque on recordings (mosque_id, created_at)',

  // Files that may be on disk with no recording: uploads under way, and audio that was replaced or deleted.
  `create table loose_files (
    file_key text primary key,
    remove_at bigint not null
  )`,

  `create table schedules (
    mosque_id text not null references mosques (id),
    prayer text not null,
    auto_play integer not null,
    recording_id text references recordings (id),
    primary key (mosque_id, prayer)
  )`,
  'create index schedules_by_recording on schedules (recording_id)',

  `create table devices (
    mosque_id text not null references mosques (id),
    id text not null,
    revision integer not null,
    name text not null,
    relay_channel integer not null,
    is_amplifier integer not null,
    warm_up_sec integer not null,
    rules text not null,
    primary key (mosque_id, id),
    unique (mosque_id, relay_channel)
  )`,

  // position is the order of arrival, which settles entries of the same millisecond.
  `create table log_entries (
    position ${SERIAL} primary key,
    mosque_id text not null references mosques (id),
    id text not null,
    at bigint not null,
    user_id text,
    action text not null,
    result text not null,
    detail text not null,
    facts text not null,
    unique (mosque_id, id)
  )`,
  'create index log_entries_by_time on log_entries (mosque_id, at, position)',
];

export async function initialSchema(trx, engine) {
  for (const statement of statements(engine)) await sql.raw(statement).execute(trx);
}
