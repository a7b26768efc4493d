import type { MillingForm } from '@olive/core/diary';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadMilling } from '../../services/diaryService';
import { dataOf, useLiveQueryOf } from '../useLiveQuery';
import { useProvincePicker } from './useProvincePicker';

export type ShareChoice = ReturnType<typeof useShareChoice>;

export function useShareChoice(form: MillingForm, setShare: (share: boolean) => void) {
  const { settings } = useSettings();
  const picker = useProvincePicker();
  // Live, because a pending share may go out while its form is open.
  const isSent = dataOf(useLiveQueryOf(loadMilling, form.id))?.milling.shareState === 'sent';
  const province = form.shareProvince ?? settings.province;
  return {
    isSetUp: useServices().pool !== null,
    isSent,
    isOn: form.share,
    setOn: setShare,
    province,
    /** The province to share under, null for no sharing, or undefined if the grower backs out. */
    settle: async () => (form.share ? (province ?? picker.pick()) : null),
  };
}
