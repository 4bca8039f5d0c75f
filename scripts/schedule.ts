export interface Job {
  name: string;
  /** How many it keeps busy: one, unless it says. */
  cores?: number;
  /** The jobs that must end first. */
  needs?: string[];
}

/** Starts each job, in order, once what it needs has ended and its cores are free. */
export async function schedule<T extends Job>(
  jobs: readonly T[],
  cores: number,
  work: (job: T) => Promise<void>,
): Promise<void> {
  const waiting = new Set(jobs);
  const running = new Set<Promise<void>>();
  const ended = new Set<string>();
  let free = cores;

  while (waiting.size + running.size > 0) {
    const next = [...waiting].find(({ needs = [] }) => needs.every((name) => ended.has(name)));
    const share = next?.cores ?? 1;
    if (!next || share > free) {
      if (running.size === 0)
        throw new Error(`Cannot start: ${[...waiting].map(({ name }) => name).join('; ')}`);
      await Promise.race(running);
      continue;
    }
    waiting.delete(next);
    free -= share;
    const ending = work(next).then(() => {
      free += share;
      ended.add(next.name);
      running.delete(ending);
    });
    running.add(ending);
  }
}
