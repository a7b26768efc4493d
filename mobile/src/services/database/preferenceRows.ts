import type * as z from 'zod/mini';

import type { Database } from './tables';

/** Reads the keys of `defaults`. A value that is missing or invalid reads as its default. */
export async function selectPreferences<Values extends object>(
  db: Database,
  shape: { [Key in keyof Values]: z.ZodMiniType<Values[Key]> },
  defaults: Values,
): Promise<Values> {
  const rows = await db
    .selectFrom('preferences')
    .selectAll()
    .where('key', 'in', Object.keys(defaults))
    .execute();
  const values = { ...defaults };
  for (const row of rows) {
    const key = row.key as keyof Values;
    const schema: z.ZodMiniType<Values[keyof Values]> = shape[key];
    const parsed = schema.safeParse(JSON.parse(row.json));
    if (parsed.success) values[key] = parsed.data;
  }
  return values;
}

export async function putPreferences(db: Database, values: object) {
  await db
    .replaceInto('preferences')
    .values(Object.entries(values).map(([key, value]) => ({ key, json: JSON.stringify(value) })))
    .execute();
}
