import { sql } from 'kysely';

/** An expression for each row's own value, from a Map by `id`, so that one statement can update many rows. */
export function valueById(values, type, pick = (value) => value) {
  const cases = Array.from(values, ([id, value]) => sql`when ${id} then ${pick(value)}`);
  return sql`cast(case id ${sql.join(cases, sql` `)} end as ${sql.raw(type)})`;
}
