import { useEffect, useState } from 'react';

import { keepDrafts, type Drafts } from '../services/draftService';
import { onBackground } from '../services/platform/foreground';
import type { Services } from '../services/services';
import { useServices } from './ServicesContext';

/** Longer than the gap between two keys, and short enough for a crash to lose little. */
const STORE_AFTER_MS = 300;

function createKeeper(services: Services) {
  let unsaved: Partial<Drafts> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flush() {
    const drafts = unsaved;
    cancel();
    if (drafts) await keepDrafts(services, drafts);
  }

  function cancel() {
    clearTimeout(timer);
    unsaved = null;
  }

  function keepSoon(drafts: Partial<Drafts>) {
    clearTimeout(timer);
    unsaved = { ...unsaved, ...drafts };
    timer = setTimeout(flush, STORE_AFTER_MS);
  }

  return { keepSoon, flush, cancel };
}

/** Stores drafts once typing pauses, and at once when the app leaves the foreground or on `flush`. */
export function useKeeper() {
  const services = useServices();
  const [keeper] = useState(() => createKeeper(services));
  useEffect(() => onBackground(keeper.flush), [keeper]);
  useEffect(() => () => void keeper.flush(), [keeper]);
  return keeper;
}
