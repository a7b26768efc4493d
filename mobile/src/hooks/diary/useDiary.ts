import type { SeasonId } from '@olive/core/calendar';

import { loadSeason, loadSeasons } from '../../services/diaryService';
import { useLiveQuery, useLiveQueryOf } from '../useLiveQuery';

export const useSeasons = () => useLiveQuery(loadSeasons);

export const useSeason = (seasonId: SeasonId) => useLiveQueryOf(loadSeason, seasonId);
