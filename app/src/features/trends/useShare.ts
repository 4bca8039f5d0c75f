import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { canSharePicture, sharePicture } from '@/platform/sharing/sharePicture';
import { useToast } from '@/ui/toast';
import { explain } from '@/wording/problems';
import { pngOf } from './drawing/png';
import type { Scene } from './drawing/scene';

interface Sharing {
  /** By mail, or else by the share sheet. */
  possible: boolean;
  busy: boolean;
  share: (picture: Scene, subject: string) => Promise<void>;
}

export function useShare(): Sharing {
  const toast = useToast();
  const [possible, setPossible] = useState(true);
  const [busy, setBusy] = useState(false);
  const onScreen = useRef(false);

  useEffect(() => {
    const check = (): void => void canSharePicture().then(setPossible);
    check();
    onScreen.current = true;
    // The owner may have left to set an account up.
    const returns = AppState.addEventListener('change', check);
    return () => {
      onScreen.current = false;
      returns.remove();
    };
  }, []);

  async function share(picture: Scene, subject: string): Promise<void> {
    setBusy(true);
    try {
      const bytes = await pngOf(picture);
      // The journal was locked in the meantime, and a draft would open over the lock.
      if (!onScreen.current) return;
      if ((await sharePicture({ name: 'chart.png', type: 'image/png', bytes }, subject)) === 'downloaded')
        toast({ message: t`A draft with the picture was downloaded. Open it in your mail app.` });
    } catch (error) {
      const reason = explain(error);
      toast({ message: t`The picture was not shared. ${reason}` });
    } finally {
      setBusy(false);
    }
  }

  return { possible, busy, share };
}
