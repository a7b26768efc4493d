import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Services } from '../services/createServices';
import { onForeground } from '../services/platform/foreground';

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Loads, and loads again after every write and each return to the app, when the day or a
 * permission may have changed. `load` must keep its identity; the last data shows meanwhile.
 */
export function useLiveQuery<Data>(load: (services: Services) => Promise<Data>): Query<Data> {
  const services = useServices();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });

  useEffect(() => {
    let latest = 0;
    async function refresh() {
      const turn = ++latest;
      const outcome = await load(services).then(
        (data): Query<Data> => ({ status: 'ready', data }),
        (error: unknown): Query<Data> => ({ status: 'failed', error, retry: refresh }),
      );
      if (turn === latest) setQuery(outcome);
    }
    const stops = [services.store.onWrite(refresh), onForeground(refresh)];
    void refresh();
    return () => {
      latest++;
      stops.forEach((stop) => stop());
    };
  }, [services, load]);

  return query;
}

/** The same, for a service that takes one more argument, such as an id. */
export const useLiveQueryOf = <Key, Data>(
  load: (services: Services, key: Key) => Promise<Data>,
  key: Key,
) => useLiveQuery(useCallback((services: Services) => load(services, key), [load, key]));

export const dataOf = <Data>(query: Query<Data>) =>
  query.status === 'ready' ? query.data : undefined;
