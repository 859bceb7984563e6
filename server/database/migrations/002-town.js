import { sql } from 'kysely';
import { newId } from '../../secrets.js';

const STATEMENTS = [
  `alter table mosques add column friday text not null default '{"dhuhr":null,"autoPlay":true}'`,
  'alter table mosques add column timetable text',
  `alter table mosques add column sound text not null default '{"levelling":true,"speakersInRadioMode":false}'`,
  // The mode and volumes that the mosque's hub last confirmed, for a hub that is replaced or loses them.
  'alter table mosques add column confirmed text',

  'alter table mosques add column centre_id text references mosques (id)',
  'create index mosques_by_centre on mosques (centre_id)',
  'alter table mosques add column follow_code_hash text',
  'alter table mosques add column follow_code_expires_at bigint',
  'create unique index mosques_by_follow_code on mosques (follow_code_hash)',
  // The centre's code at the time that it removed this mosque.
  'alter table mosques add column barred_code_hash text',

  'alter table schedules add column volume integer not null default 100',
  'alter table schedules add column wait_min integer not null default 0',

  // Null until measured.
  'alter table recordings add column gain_db double precision',
  'alter table recordings add column mix text',
  'alter table recordings add column is_silent integer',

  'alter table members add column mail_alerts integer not null default 1',
  // An admin's column holds what is left after a demotion. The role itself gives every permission.
  `update members set perms = '[]' where role = 'admin'`,

  'alter table invites add column id text',

  'create table server_keys (key_hash text primary key)',

  `create table calls (
    mosque_id text not null references mosques (id),
    id text not null,
    at bigint not null,
    outcomes text not null,
    primary key (mosque_id, id)
  )`,

  `create table mailed_alerts (
    mosque_id text not null references mosques (id),
    subject text not null,
    at bigint not null,
    primary key (mosque_id, subject)
  )`,
];

export async function townSchema(trx) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(trx);
  for (const { code_hash: hash } of await trx.selectFrom('invites').select('code_hash').execute())
    await trx.updateTable('invites').set({ id: newId() }).where('code_hash', '=', hash).execute();
  const hubs = await trx
    .selectFrom('hubs')
    .select(['mosque_id', 'status'])
    .where('status', 'is not', null)
    .execute();
  for (const { mosque_id: mosqueId, status } of hubs) {
    const confirmed = JSON.stringify({ mode: JSON.parse(status).mode });
    await trx.updateTable('mosques').set({ confirmed }).where('id', '=', mosqueId).execute();
  }
}
