import { useSyncExternalStore } from 'react';

// A browser reports no font scale; its text size setting applies to rem units instead.
// React Native for Web passes those through, though React Native's types know only numbers.
export const textSize = (points: number) => `${points / 16}rem` as unknown as number;

const listeners = new Set<() => void>();
let scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position:fixed;width:1rem;height:0';
new ResizeObserver(([entry]) => {
  scale = (entry?.contentRect.width ?? 16) / 16;
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useTextScale = () => useSyncExternalStore(subscribe, () => scale);
