type Reload = () => Promise<void>;

export type ScreenReloads = ReturnType<typeof createScreenReloads>;

/** A screen's queries. They run while it is in view; otherwise it is only marked as stale. */
export function createScreenReloads(isInView: () => boolean, setStale: (isStale: boolean) => void) {
  const reloads = new Set<Reload>();
  let changes = 0;
  let isHeld = false;

  async function run() {
    const change = ++changes;
    if (reloads.size === 0) return setStale(false);
    if (isHeld) return;
    if (!isInView()) return setStale(true);
    await Promise.all([...reloads].map((reload) => reload()));
    if (change === changes) setStale(false);
  }

  return {
    run,
    /** Runs it now, or when the screen is next shown. Returns how to stop. */
    add(reload: Reload) {
      reloads.add(reload);
      if (isInView()) void reload();
      else setStale(true);
      return () => void reloads.delete(reload);
    },
    /** For a form that will be gone if its write succeeds. Returns how to resume if it stays. */
    hold() {
      const changesBefore = changes;
      isHeld = true;
      return () => {
        isHeld = false;
        if (changes !== changesBefore) void run();
      };
    },
  };
}
