import { CellarQuestion, returningIn, type Forecast } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { doubtsText, landmarkValues, newLevelsText } from '../../i18n/cellarText';
import type { InflowChoices } from '../../services/millingInflow';

type Save = (choices: InflowChoices) => Promise<unknown>;

/** Gives a function that saves, first asking whatever the cellar has to. It gives false if declined. */
export function useCellarQuestion() {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { confirm } = usePrompts();

  async function answerTo({ landmark, doubts, levels }: Forecast) {
    const question = {
      title: t('cellar.doubtTitle'),
      paragraphs: [
        ...doubtsText(doubts, t, formats),
        ...newLevelsText(doubts.length > 0 ? levels : returningIn(levels), t, formats),
      ],
      confirmLabel: t('diary.saveAnyway'),
      cancelLabel: t('forms.keepEditing'),
    };
    if (!landmark) return confirm(question);

    const detour = { wasTaken: false };
    const values = landmarkValues(landmark, t, formats);
    const wasThere = await confirm({
      ...question,
      title: t('cellar.wasThereTitle', values),
      paragraphs: [t(`cellar.wasThereIf.${landmark.kind}`, values), ...question.paragraphs],
      confirmLabel: t('cellar.wasThere'),
      detours: [
        {
          testID: 'went-in-later',
          label: t('cellar.wentInLater'),
          onPress: () => Object.assign(detour, { wasTaken: true }),
        },
      ],
    });
    return wasThere || (detour.wasTaken && 'later');
  }

  const saveAsking = (save: Save, choices: InflowChoices = {}): Promise<unknown> =>
    save({ ...choices, asksFirst: true }).catch(async (error: unknown) => {
      if (!(error instanceof CellarQuestion)) return Promise.reject(error);
      const answer = await answerTo(error.forecast);
      if (answer === 'later') return saveAsking(save, { ...choices, wentInLater: true });
      return answer && save(choices);
    });
  return saveAsking;
}
