export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order it was asked for. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
