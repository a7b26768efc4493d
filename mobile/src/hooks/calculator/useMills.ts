import { knownMills, latestWithFee } from '@olive/core/diary';

import { loadLatestVisits } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** What the diary knows of mills and fees, leaving out the record that is being edited. */
export function useMills(currencyCode: string, exceptId = '') {
  const query = useLiveQuery(loadLatestVisits, exceptId);
  const visits = dataOf(query);
  return {
    status: query.status,
    mills: knownMills(visits ?? [], currencyCode),
    latestFee: latestWithFee(visits ?? [], currencyCode),
  };
}
