import * as z from 'zod/mini';

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  const isInRange = (text: string) => /^\d+$/.test(text) && +text >= min && +text <= max;
  return z.pipe(z.string().check(z.refine(isInRange, error)), z.transform(Number));
}

const filled = z.string().check(z.minLength(1, 'must not be empty'));

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addresses = z
  .pipe(
    z.string(),
    z.transform((list) =>
      list
        .split(',')
        .map((each) => each.trim())
        .filter(Boolean),
    ),
  )
  .check(
    z.refine(
      (list) => list.every((each) => address.safeParse(each).success),
      'must be IP addresses or CIDR ranges, separated by commas',
    ),
  );

const schema = z.object({
  PORT: z._default(wholeNumber(0, 65535), 3000),
  HOST: z._default(filled, '127.0.0.1'),
  DATA_DIR: z._default(filled, './data'),
  SHARES_PER_MINUTE: z._default(wholeNumber(1, 1_000_000_000), 120),
  RECORDS_PER_DAY: z._default(wholeNumber(1, 1_000_000_000), 10),
  TRUST_PROXY: z._default(addresses, ['127.0.0.1', '::1']),
});

export type Environment = z.infer<typeof schema>;

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${message}, but is ${JSON.stringify(variables[name])}`;
  });
  throw new Error(causes.join('; '));
}
