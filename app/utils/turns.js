/** Returns `inTurn(work)`, which runs async work one piece at a time, in order, whether or not a piece fails. */
export function createTurns() {
  let lastTurn = Promise.resolve();
  return (work) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
