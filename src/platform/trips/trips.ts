const LONGEST_TRIP_MS = 120_000;

const trips = new Set<{ startedAt: number }>();

/** Runs work that sends the owner to a picker, the camera, mail or a share sheet, which auto-lock allows for. */
export async function duringTrip<T>(work: () => Promise<T>): Promise<T> {
  const trip = { startedAt: performance.now() };
  trips.add(trip);
  try {
    return await work();
  } finally {
    trips.delete(trip);
  }
}

/** How much longer auto-lock should hold off. It runs from the trip's start, since some never report back. */
export const tripAllowanceMs = (): number =>
  Math.max(0, ...[...trips].map(({ startedAt }) => startedAt + LONGEST_TRIP_MS - performance.now()));
