export const SHARE_STATES = ['off', 'pending', 'sent', 'failed'] as const;
export type ShareState = (typeof SHARE_STATES)[number];

export interface Sharing {
  shareState: ShareState;
  /** Fixed when the grower opts in; null while sharing is off. */
  shareProvince: string | null;
  shareRemoteId: string | null;
}

/** `province` is null where the grower has sharing switched off for this milling. */
export function sharingAfterSave(before: Sharing | null, province: string | null): Sharing {
  if (before?.shareState === 'sent') {
    const { shareState, shareProvince, shareRemoteId } = before;
    return { shareState, shareProvince, shareRemoteId };
  }
  return { shareState: province ? 'pending' : 'off', shareProvince: province, shareRemoteId: null };
}
