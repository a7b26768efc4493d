export interface Sharing {
  shareState: 'off' | 'pending' | 'sent' | 'failed';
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
