import { useEffect, useState } from 'react';

import { useScreenReloads } from '../context/LiveScreen';
import { useServices } from '../context/ServicesContext';
import type { Services } from '../services/services';

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Loads, and loads again whenever its screen does or the arguments change. Those must be plain
 * data, as they are compared by value. The last data shows meanwhile.
 */
export function useLiveQuery<Arguments extends unknown[], Data>(
  load: ((services: Services, ...values: Arguments) => Promise<Data>) | null,
  ...values: Arguments
): Query<Data> {
  const services = useServices();
  const reloads = useScreenReloads();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });
  const json = JSON.stringify(values);

  useEffect(() => {
    if (!load) return;
    let latest: object | null = null;
    const refresh = async () => {
      const turn = {};
      latest = turn;
      const outcome = await load(services, ...(JSON.parse(json) as Arguments)).then(
        (data): Query<Data> => ({ status: 'ready', data }),
        (error: unknown): Query<Data> => ({ status: 'failed', error, retry: reloads.run }),
      );
      if (turn === latest) setQuery(outcome);
    };
    const stop = reloads.add(refresh);
    return () => {
      latest = null;
      stop();
    };
  }, [services, reloads, load, json]);

  return query;
}

export const dataOf = <Data>(query: Query<Data>) =>
  query.status === 'ready' ? query.data : undefined;
