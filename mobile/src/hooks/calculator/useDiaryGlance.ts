import { useScreenState } from '../../context/LiveScreen';
import { loadDiary } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useIsLaunchOver } from '../useUpkeep';

/** What the calculator shows of the diary. It waits for the launch, and the calculator never waits for it. */
export function useDiaryGlance() {
  const diary = dataOf(useLiveQuery(useIsLaunchOver() ? loadDiary : null));
  const fresh = useScreenState().isStale ? undefined : diary;
  return { latestSeason: fresh?.seasons[0], waitingCount: fresh?.waitingLoads.length ?? 0 };
}
