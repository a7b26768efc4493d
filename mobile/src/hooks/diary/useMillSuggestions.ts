import { foldedWords } from '@olive/core/text';

import { loadMillNames } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';

const MOST_SUGGESTIONS = 3;

/** Past mills whose name holds what has been typed, the latest first. */
export function useMillSuggestions(typed: string) {
  const names = dataOf(useLiveQuery(loadMillNames)) ?? [];
  const wanted = foldedWords(typed).join('');
  return names
    .filter((name) => name !== typed.trim() && foldedWords(name).join('').includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}
