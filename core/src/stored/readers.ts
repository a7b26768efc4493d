// Not zod: these run at launch, where loading it would delay the calculator.

/** Gives a stored value if it is of the kind expected, and its default otherwise. */
export type Reader<Value> = (stored: unknown) => Value;

export const oneOf =
  <const Value, const Default = Value>(
    values: readonly Value[],
    fallback: Default,
  ): Reader<Value | Default> =>
  (stored) =>
    values.find((value) => value === stored) ?? fallback;

export const flag = (fallback: boolean): Reader<boolean> => oneOf([true, false], fallback);

export const textOr =
  <Default>(fallback: Default, pattern = /^/): Reader<string | Default> =>
  (stored) =>
    typeof stored === 'string' && pattern.test(stored) ? stored : fallback;

/** Takes only the keys that it knows, and reads each on its own. */
export const shape =
  <Value>(readers: { [Key in keyof Value]-?: Reader<Value[Key]> }): Reader<Value> =>
  (stored) => {
    const fields: Record<string, unknown> = Object(stored);
    const entries = Object.entries<Reader<unknown>>(readers).map(([key, read]) => [
      key,
      read(fields[key]),
    ]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  };

export const recordOf = <Key extends string, Value>(
  keys: readonly Key[],
  valueFor: (key: Key) => Value,
) => Object.fromEntries(keys.map((key) => [key, valueFor(key)])) as Record<Key, Value>;
