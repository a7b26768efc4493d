import { useState } from 'react';

import { loadHistory, type HistoryScope } from '../../services/cellarService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

const HISTORY_PAGE = 50;

/** The cellar, and as much of a history as has been scrolled to. */
export function useHistory(scope: HistoryScope) {
  const [limit, setLimit] = useState(HISTORY_PAGE);
  const query = useLiveQuery(loadHistory, scope, limit);
  const mayHaveMore = dataOf(query)?.history.length === limit;
  return { query, showMore: () => setLimit(mayHaveMore ? limit + HISTORY_PAGE : limit) };
}
