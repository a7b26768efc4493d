/** What `everythingIn` gave, as it comes back from a restore, which sends nothing. */
export const asRestored = (everything) => ({
  ...everything,
  millings: everything.millings.map((milling) =>
    milling.shareState === 'sent'
      ? milling
      : { ...milling, shareState: 'off', shareProvince: null },
  ),
});
