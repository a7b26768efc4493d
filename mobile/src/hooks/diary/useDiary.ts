import type { SeasonId } from '@olive/core/calendar';

import { loadDiary, loadSeason } from '../../services/diaryService';
import { useLeaveIfGone } from '../useLeaveIfGone';
import { dataOf, useLiveQuery } from '../useLiveQuery';

export const useDiary = () => useLiveQuery(loadDiary);

export function useSeason(seasonId: SeasonId) {
  const query = useLiveQuery(loadSeason, seasonId);
  useLeaveIfGone(dataOf(query)?.millings.length === 0);
  return query;
}
