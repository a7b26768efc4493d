/** Null where no pool is set up. A release talks only over HTTPS. */
export function poolAddress(): string | null {
  const address = process.env.EXPO_PUBLIC_POOL_URL?.trim() ?? '';
  return (__DEV__ ? /^https?:\/\/./i : /^https:\/\/./i).test(address) ? address : null;
}
