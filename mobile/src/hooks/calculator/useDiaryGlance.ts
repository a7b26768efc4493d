import { useScreenState } from '../../context/LiveScreen';
import { loadDiary } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

/** What the calculator shows of the diary. The calculator never waits for it. */
export function useDiaryGlance() {
  const diary = dataOf(useLiveQuery(loadDiary));
  const fresh = useScreenState().isStale ? undefined : diary;
  return { latestSeason: fresh?.seasons[0], waitingCount: fresh?.waitingLoads.length ?? 0 };
}
