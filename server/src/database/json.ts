import {sql, type Column, type GetColumnData, type SQL} from 'drizzle-orm';

type JsonValue<Value> = Value extends Date ? string : Value;

type FieldValue<Field> = Field extends Column
  ? JsonValue<GetColumnData<Field>>
  : Field extends SQL<infer Value>
    ? Value
    : never;

/**
 * Selects `fields` as one typed JSON value. Parsing one JSON column costs Node
 * far less than decoding a column per field, and the value can be nested.
 */
export function selectJsonObject<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<{[Key in keyof Fields]: FieldValue<Fields[Key]>}> {
  const pairs = Object.entries(fields).map(
    ([key, value]) => sql`${sql.raw(`'${key}'::text`)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

export type SelectedValue<Selection> =
  Selection extends SQL<infer Value> ? Value : never;

/** Selects a timestamp as epoch milliseconds, whatever the session's time zone. */
export function selectEpochMs(timestamp: Column | SQL): SQL<number> {
  return sql`round(date_part('epoch', ${timestamp}) * 1000)`;
}
