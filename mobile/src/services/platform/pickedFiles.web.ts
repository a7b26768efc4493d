export function discardCachedCopy(uri: string) {
  URL.revokeObjectURL(uri);
}
