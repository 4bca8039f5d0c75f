import { useEffect, useState } from 'react';
import type { Stage } from '@/lock/state';
import { lockScreenHint } from '@/platform/screens/lockScreenHint';
import { useIsExample, useLockState } from '@/toolkit/useLock';

/** The lock's stage, but the Lock screen from the first frame if that is where the launch is heading. */
export function useStageToShow(): Stage<unknown>['name'] {
  const name = useLockState((state) => state.name);
  const isExample = useIsExample();
  const [ahead, setAhead] = useState(lockScreenHint.read);
  if (ahead && name !== 'starting') setAhead(false);

  // Cleared whenever First run shows, so that no flash of the Lock screen betrays a journal that survives behind it.
  useEffect(() => {
    if (name !== 'starting' && name !== 'failed')
      lockScreenHint.write(name !== 'firstRun' && name !== 'stranded' && !isExample);
  }, [name, isExample]);

  return ahead && name === 'starting' ? 'locked' : name;
}
