import { useRef, useState } from 'react';

/** Runs what a button starts: once however often it is tapped, keeping any failure for display. */
export function useAction() {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error: unknown }>({
    busy: false,
    error: null,
  });

  async function run(work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    let error: unknown = null;
    try {
      await work();
    } catch (thrown) {
      error = thrown;
    }
    isRunning.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run };
}
