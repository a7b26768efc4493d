import type { Services } from './services';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Await it as often as is convenient: it only costs anything a few times a second. */
export type Advance = (fraction: number) => Promise<void>;

const SLICE_MS = 100;

/** Long work runs on the thread that draws, so it has to pause for its progress to show. */
export function pacing({ now }: Services, onProgress: OnProgress): Advance {
  let resumedAt = -Infinity;
  return async (fraction) => {
    if (Math.abs(now().getTime() - resumedAt) < SLICE_MS) return;
    onProgress(fraction);
    await new Promise((resume) => setTimeout(resume, 0));
    resumedAt = now().getTime();
  };
}

/** For a step that takes the work from one fraction to another. */
export const stretchOf =
  (advance: Advance, from: number, to: number): Advance =>
  (fraction) =>
    advance(from + fraction * (to - from));
