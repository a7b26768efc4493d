import { createContext, use } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';

/** A field with a message under it. */
export interface Problem {
  label: string;
  view: { current: View | null };
}

/** Keeps the field above a message in view with it. */
const ROOM_ABOVE = 140;

/** What the parts of a page use to find each other. */
export function createPage() {
  const inputs = new Map<string, TextInput | null>();
  // React Native's types leave out this method, which it has on every platform.
  let scroller: (ScrollView & { getInnerViewRef?(): View | null }) | null = null;

  return {
    attachScroller: (node: ScrollView | null) => void (scroller = node),
    attachInput: (id: string, input: TextInput | null) => void inputs.set(id, input),
    focus: (id: string) => inputs.get(id)?.focus(),
    reveal(view: View | null, roomAbove = ROOM_ABOVE) {
      const content = scroller?.getInnerViewRef?.();
      if (!content) return;
      view?.measureLayout(content, (_x, y) =>
        scroller?.scrollTo({ y: Math.max(0, y - roomAbove), animated: false }),
      );
    },
    scrollToTop: () => scroller?.scrollTo({ y: 0, animated: false }),
  };
}

export type Page = ReturnType<typeof createPage>;

// The defaults serve a field in a dialog, which has no page.
export const PageContext = createContext<Page>(createPage());
export const ProblemsContext = createContext<Problem[]>([]);
export const ReportProblemContext = createContext<
  (change: (problems: Problem[]) => Problem[]) => void
>(() => {});

export const usePage = () => use(PageContext);
