const BETWEEN_DRAWS_MS = 250;

/** Passes on the start and the end of a job's progress, and a few steps a second between. Drawing each would slow it. */
export function seldom(draw: (share: number) => void): (share: number) => void {
  let drawnAt = -Infinity;
  return (share) => {
    if (share < 1 && performance.now() - drawnAt < BETWEEN_DRAWS_MS) return;
    drawnAt = performance.now();
    draw(share);
  };
}
