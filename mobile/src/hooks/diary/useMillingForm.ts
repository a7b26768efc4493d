import { seasonOf } from '@olive/core/calendar';
import {
  draftAfterSave,
  formFinishing,
  loadsToFinish,
  nameToSave,
  type WaitingLoad,
} from '@olive/core/diary';
import { isTooLong, TEXT_LIMITS } from '@olive/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalculatorActions } from '../../context/CalculatorDraftContext';
import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadCellar } from '../../services/cellarService';
import { loadWaitingLoads } from '../../services/diaryService';
import type { InflowChoices } from '../../services/millingInflow';
import { deleteMilling, saveMilling, saveWaitingLoad } from '../../services/millingService';
import { useShareChoice } from '../area/useShareChoice';
import { useCalculation } from '../calculator/useCalculation';
import { useCellarQuestion } from '../cellar/useCellarQuestion';
import { atDiary, useAppNavigation, type RootRoutes } from '../routes';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useSubmission } from '../useSubmission';
import { useFormTerms } from './useFormTerms';
import { useOilEntry } from './useOilEntry';
import { useOpeningForm } from './useOpeningForm';
import { useParking } from './useParking';
import { useReceiptPicker } from './useReceiptPicker';
import { useSaveQuestions } from './useSaveQuestions';

export type MillingFormState = ReturnType<typeof useMillingForm>;

export function useMillingForm(params: RootRoutes['MillingForm']) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { settings, language, formats } = useSettings();
  const { confirm } = usePrompts();
  const calculator = useCalculatorActions();
  const wasParked = 'form' in params && params.wasParked === true;
  const { form, set, update } = useOpeningForm(params);
  const terms = useFormTerms(form, update);
  const parking = useParking();
  const [areCostsOpen, setCostsOpen] = useState(false);

  const calculation = useCalculation({
    draft: terms.draft,
    currency: formats.currency(form.currency),
    millName: form.millName.trim(),
    latestFee: terms.latestFee,
    change: terms.change,
    areCostsOpen,
    setCostsOpen,
  });
  const receipt = useReceiptPicker(form, wasParked, parking, (photo) => set({ photo }));
  const sharing = useShareChoice(form, set);
  const areFiguresAccepted = useSaveQuestions(calculation, terms.mills);
  const { entry } = calculation;
  const loadEntry = form.origin === 'edit' ? null : calculation.loadEntry;
  const cellar = dataOf(useLiveQuery(loadCellar));
  const oilEntry = useOilEntry(form, entry !== null, cellar);
  const waitingLoads = dataOf(useLiveQuery(form.origin === 'new' ? loadWaitingLoads : null));
  const saveAsking = useCellarQuestion();

  const submission = useSubmission({
    values: form,
    // iOS closes the app when a denied camera is allowed in its settings.
    holdsMore: wasParked || receipt.status === 'working' || receipt.status === 'denied',
    isValid:
      (entry ?? loadEntry) !== null &&
      oilEntry.isValid &&
      !isTooLong(form.millName, TEXT_LIMITS.name) &&
      !isTooLong(form.notes, TEXT_LIMITS.notes),
    date: form.date,
    onDiscard: parking.discard,
  });

  const toPark = submission.isChanged ? form : null;
  const park = useEffectEvent(() => parking.park(toPark));
  useEffect(() => park(), [toPark]);

  async function store(choices?: InflowChoices) {
    const photo = await receipt.settle();
    if (photo === 'failed' || !(await areFiguresAccepted())) return false;
    const shareProvince = await sharing.settle({ mayWait: entry === null });
    if (shareProvince === undefined) return false;

    const named = { ...form, draft: terms.draft, millName: nameToSave(form, terms.mills) };
    const nextDraft = form.fromCalculator
      ? draftAfterSave(named, calculation.partialEntry, terms.mills, language)
      : undefined;
    const details = { ...named, photo, shareProvince, nextDraft };
    // Now, so that no write of the old draft can follow the save's own.
    void calculator.storeNow();
    if (entry) {
      const save = (chosen: InflowChoices) =>
        parking.closeBy(() => saveMilling(services, details, entry, chosen));
      if ((await saveAsking(save, choices)) === false) return false;
    }
    if (loadEntry) await parking.closeBy(() => saveWaitingLoad(services, details, loadEntry));
    if (nextDraft) calculator.startFrom(nextDraft);
  }

  async function confirmAndDeleteLoad() {
    const question = {
      title: t('diary.deleteLoadTitle'),
      paragraphs: [t('diary.deleteLoadMessage')],
    };
    const isSure = await confirm({
      ...question,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    return isSure && parking.closeBy(() => deleteMilling(services, form.id));
  }

  const showSaved = () =>
    navigation.popTo(
      'Home',
      atDiary(entry ? { seasonId: seasonOf(form.date), savedId: form.id } : undefined),
    );

  return {
    form,
    set,
    calculation,
    terms,
    receipt,
    sharing,
    submission,
    awaitsOil: loadEntry !== null,
    cellar,
    oilEntry,
    finishable:
      form.origin === 'new' ? loadsToFinish(calculation.partialEntry, waitingLoads ?? []) : [],
    finish: (load: WaitingLoad) =>
      set(formFinishing(load, { ...form, draft: terms.draft }, { ...settings, language })),
    save: () => submission.save(() => store(), showSaved),
    saveWith: (choices: InflowChoices) => submission.save(() => store(choices), showSaved),
    deleteLoad: () => submission.finish(confirmAndDeleteLoad),
  };
}
