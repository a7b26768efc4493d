import type { MillingForm } from '@olive/core/diary';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadSharing } from '../../services/shareService';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import { useProvincePicker } from './useProvincePicker';

export type ShareChoice = ReturnType<typeof useShareChoice>;

export function useShareChoice(form: MillingForm, set: (change: Partial<MillingForm>) => void) {
  const { settings } = useSettings();
  const { choose } = usePrompts();
  const picker = useProvincePicker(form.id);
  // Live, because a pending share may go out while its form is open.
  const stored = dataOf(useLiveQuery(loadSharing, form.id));
  const unconfirmed = stored?.unconfirmedShare;
  const province = unconfirmed?.province ?? form.shareProvince ?? settings.province;

  return {
    isSetUp: useServices().pool !== null,
    isSent: stored?.shareState === 'sent',
    mayHaveGone: Boolean(unconfirmed),
    /** Only a restore leaves such a share switched off. */
    isFixed: Boolean(unconfirmed) && stored?.shareState !== 'off',
    isOn: form.share,
    setOn: (share: boolean) => set({ share }),
    province,
    /** The province that saving the milling will share it under, if any. */
    savedUnder: form.share && stored?.shareState !== 'sent' ? province : null,
    async pickProvince() {
      const picked = await choose({ ...picker.prompt, selected: province ?? undefined });
      if (!picked) return;
      set({ shareProvince: picked });
      await picker.keep(picked);
    },
    /** The province to share under, null for no sharing, or undefined if the grower backs out. */
    async settle({ mayWait }: { mayWait: boolean }) {
      if (!form.share) return null;
      return province ?? (mayWait ? null : picker.pick());
    },
  };
}
