/**
 * What `everythingIn` gave, as it comes back from a restore, which sends nothing. Only the phone
 * that made the backup knows that a share which was waiting has not gone since.
 */
export const asRestored = (everything, { wasMadeHere = false } = {}) => ({
  ...everything,
  millings: everything.millings.map((milling) => {
    const { shareState, shareProvince: province, date, olivesKg } = milling;
    if (shareState === 'sent' || shareState === 'off') return milling;
    const record = expect.objectContaining({ province, date, olivesKg: Number(olivesKg) });
    const unconfirmedShare = wasMadeHere ? null : record;
    return { ...milling, shareState: 'off', shareProvince: null, unconfirmedShare };
  }),
});
