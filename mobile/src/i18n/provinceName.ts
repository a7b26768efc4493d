import type { Language } from '@olive/core/locale';
import { provinceByKey } from '@olive/core/provinces';

/** Outside Greek, a Greek name comes with its Latin spelling. */
export function provinceName(key: string, language: Language) {
  const { name = key, latinName } = provinceByKey(key) ?? {};
  return latinName && language !== 'el' ? `${latinName} (${name})` : name;
}
