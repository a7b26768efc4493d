import * as z from 'zod/mini';

const schema = z.object({
  PORT: z._default(z.coerce.number().check(z.int(), z.gte(0), z.lte(65535)), 3000),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATA_DIR: z._default(z.string(), 'data'),
});

export const readEnvironment = (variables: NodeJS.ProcessEnv) => schema.parse(variables);
