const LONGEST_VISIT_MS = 120_000;

const visits = new Set<{ startedAt: number }>();

/** Runs work that sends the owner to a picker, the camera, mail or a share sheet, which auto-lock allows for. */
export async function duringSystemScreen<T>(work: () => Promise<T>): Promise<T> {
  const visit = { startedAt: performance.now() };
  visits.add(visit);
  try {
    return await work();
  } finally {
    visits.delete(visit);
  }
}

/** How much longer auto-lock should hold off. It runs from the visit's start, since some never report back. */
export const systemScreenAllowanceMs = (): number =>
  Math.max(0, ...[...visits].map(({ startedAt }) => startedAt + LONGEST_VISIT_MS - performance.now()));
