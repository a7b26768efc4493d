import { dayProblem, type Day } from '@olive/core/calendar';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useScreenReloads } from '../context/LiveScreen';
import { usePrompts } from '../context/PromptContext';
import { useReadClock } from '../context/TodayContext';
import { useAppNavigation } from './routes';
import { useAction } from './useAction';

interface FormState {
  /** All that the user can change. */
  values: unknown;
  isValid: boolean;
  /** Checked against the clock at the moment of saving. */
  date?: Day | null;
  /** For input that `values` does not show, or that the form opened with and exists nowhere else. */
  holdsMore?: boolean;
  /** Called when the form is left without saving. */
  onDiscard?(): void;
}

export type Submission = ReturnType<typeof useSubmission>;

/** What every form shares: it saves once, stays open on failure, and asks before losing input. */
export function useSubmission({
  values,
  isValid,
  date = null,
  holdsMore = false,
  onDiscard,
}: FormState) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = usePrompts();
  const reloads = useScreenReloads();

  const readClock = useReadClock();
  const { run, busy, error } = useAction();
  const snapshot = JSON.stringify(values);
  const [atOpening] = useState(snapshot);
  const [lastTry, setLastTry] = useState<{ snapshot: string; isSave: boolean }>();
  const phase = useRef<'open' | 'working' | 'done'>('open');
  // Another form, opened from a refusal, may have removed its cause.
  useEffect(() => navigation.addListener('blur', () => setLastTry(undefined)), [navigation]);
  const isChanged = holdsMore || snapshot !== atOpening;
  const isValidOn = (day: Day) => isValid && (date === null || dayProblem(date, day) === null);

  usePreventRemove(isChanged || busy, async ({ data }) => {
    if (phase.current === 'working') return;
    if (phase.current === 'open') {
      const mayLeave = await confirm({
        title: t('forms.discardTitle'),
        paragraphs: [t('forms.discardMessage')],
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
        destructive: true,
      });
      if (!mayLeave) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  /** Runs `work` and then leaves the form, unless it fails or resolves to false. */
  const finish = (work: () => Promise<unknown>, leave?: () => void, isSave = false) =>
    run(async () => {
      if (phase.current === 'done') return;
      Keyboard.dismiss();
      setLastTry({ snapshot, isSave });
      phase.current = 'working';
      const resumeReloads = reloads.hold();
      const stay = () => {
        phase.current = 'open';
        resumeReloads();
      };
      const outcome = await work().catch((failure: unknown) => {
        stay();
        return Promise.reject(failure);
      });
      if (outcome === false) return stay();
      phase.current = 'done';
      (leave ?? navigation.goBack)();
    });

  const wasTried = lastTry?.isSave === true;
  return {
    busy,
    isChanged,
    wasTried,
    /** A new object for each try. */
    lastTry,
    /** A refusal speaks of the values that were tried, so it goes when they change. */
    error: lastTry?.snapshot === snapshot ? error : null,

    finish,
    save: (work: () => Promise<unknown>, leave?: () => void) =>
      finish(async () => isValidOn(readClock()) && work(), leave, true),
  };
}
