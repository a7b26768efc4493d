import { draftAfterSave } from '@olive/core/calculator';
import { dayProblem, seasonOf } from '@olive/core/calendar';
import { CellarRefusal } from '@olive/core/cellar';
import type { MillingForm } from '@olive/core/diary';
import { isTooLong, TEXT_LIMITS } from '@olive/core/text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateCalculatorDraft, type UpdateDraft } from '../../context/CalculatorDraftContext';
import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { unusualYieldText } from '../../i18n/unusualYieldText';
import { atSeason, useAppNavigation, type RootRoutes } from '../routes';
import { loadCellar } from '../../services/cellarService';
import { saveMilling } from '../../services/millingService';
import { useCalculation } from '../calculator/useCalculation';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useOpeningForm } from './useOpeningForm';
import { useReceiptPicker } from './useReceiptPicker';
import { useShareChoice } from '../area/useShareChoice';
import { useSubmission } from '../useSubmission';
import { useToday } from '../useToday';

export function useMillingForm(params: RootRoutes['MillingForm']) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { formats } = useSettings();
  const { confirm } = usePrompts();
  const updateCalculator = useUpdateCalculatorDraft();
  const today = useToday();
  const wasParked = 'form' in params && params.wasParked === true;

  const [form, setForm] = useOpeningForm(params);
  const set = (change: Partial<MillingForm>) => setForm((current) => ({ ...current, ...change }));
  const updateDraft = useCallback<UpdateDraft>(
    (update) => setForm((current) => ({ ...current, draft: update(current.draft) })),
    [setForm],
  );
  const calculation = useCalculation(form.draft, updateDraft, formats.currency(form.currency));
  const receipt = useReceiptPicker(form, wasParked, (photo) => set({ photo }));
  const sharing = useShareChoice(form, (share) => set({ share }));
  const { entry, figures } = calculation;

  const submission = useSubmission({
    values: form,
    startsChanged: wasParked,
    isValid:
      entry !== null &&
      dayProblem(form.date, today) === null &&
      !isTooLong(form.millName, TEXT_LIMITS.name) &&
      !isTooLong(form.notes, TEXT_LIMITS.notes),
  });

  const isYieldAccepted = async () =>
    !figures.unusualYield ||
    confirm({
      title: t('diary.unusualTitle', { percent: formats.percent(figures.yieldPercent ?? '0') }),
      paragraphs: [unusualYieldText(t, formats)],
      confirmLabel: t('diary.saveAnyway'),
      cancelLabel: t('forms.keepEditing'),
    });

  async function store() {
    if (!entry || !(await isYieldAccepted())) return false;
    const shareProvince = await sharing.settle();
    if (shareProvince === undefined) return false;
    await saveMilling(services, { ...form, shareProvince }, entry);
    if (form.origin === 'calculator') updateCalculator(() => draftAfterSave(form.draft));
  }

  const { error } = submission;
  return {
    form,
    set,
    today,
    calculation,
    receipt,
    sharing,
    submission,
    cellar: dataOf(useLiveQuery(loadCellar)),
    doesNotFit: error instanceof CellarRefusal && error.obstacle.kind === 'overCapacity',
    save: () =>
      submission.save(store, () => navigation.popTo('Home', atSeason(seasonOf(form.date)))),
  };
}
