import { knownMills, latestWithFee } from '@olive/core/diary';

import { loadLatestVisits } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** What the diary knows of mills and fees, leaving out the record that is being edited. */
export function useMills(currencyCode: string, exceptId = '') {
  const visits = dataOf(useLiveQuery(loadLatestVisits, exceptId));
  return {
    isLoaded: visits !== undefined,
    mills: knownMills(visits ?? [], currencyCode),
    latestFee: latestWithFee(visits ?? [], currencyCode),
  };
}
