import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { usePrompts } from '../context/PromptContext';
import { useAppNavigation } from './routes';
import { useAction } from './useAction';

interface FormState {
  /** All that the user can change. */
  values: unknown;
  isValid: boolean;
  /** For a form that opens with input which exists nowhere else. */
  startsChanged?: boolean;
}

export type Submission = ReturnType<typeof useSubmission>;

/** What every form shares: it saves once, stays open on failure, and asks before losing input. */
export function useSubmission({ values, isValid, startsChanged = false }: FormState) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = usePrompts();
  const { run, busy, error } = useAction();
  const snapshot = JSON.stringify(values);
  const [atOpening] = useState(snapshot);
  const [atLastTry, setAtLastTry] = useState<string>();
  const isDone = useRef(false);

  usePreventRemove(startsChanged || snapshot !== atOpening, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await confirm({
        title: t('forms.discardTitle'),
        paragraphs: [t('forms.discardMessage')],
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  /** Runs `work` and then leaves the form, unless it fails or resolves to false. */
  const finish = (work: () => Promise<unknown>, leave = () => navigation.goBack()) =>
    run(async () => {
      if (isDone.current) return;
      Keyboard.dismiss();
      setAtLastTry(snapshot);
      if ((await work()) === false) return;
      isDone.current = true;
      leave();
    });

  const wasTried = atLastTry !== undefined;
  return {
    busy,
    wasTried,
    /** A refusal speaks of the values that were tried, so it goes when they change. */
    error: atLastTry === snapshot ? error : null,
    showInvalid: wasTried && !isValid,
    finish,
    save: (work: () => Promise<unknown>, leave?: () => void) =>
      finish(async () => isValid && work(), leave),
  };
}
