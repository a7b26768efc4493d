/** A phone's storage is always the app's own; only a browser has conditions to meet. */
export async function claimStorage(): Promise<void> {}

export function askToKeepStorage() {}
