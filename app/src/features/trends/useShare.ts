import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { explain } from '@/wording/problems';
import { canSharePicture, sharePicture } from '@/platform/sharing/sharePicture';
import { useToast } from '@/ui/toast';
import type { PictureContent } from './drawing/picture';
import { loadDrawing } from './loadDrawing';

interface Sharing {
  hasMail: boolean;
  busy: boolean;
  share: (content: PictureContent) => Promise<void>;
}

export function useShare(): Sharing {
  const toast = useToast();
  const [hasMail, setHasMail] = useState(true);
  const [busy, setBusy] = useState(false);
  const onScreen = useRef(false);

  useEffect(() => {
    const check = (): void => void canSharePicture().then(setHasMail);
    check();
    onScreen.current = true;
    // The owner may have left to set an account up.
    const returns = AppState.addEventListener('change', check);
    return () => {
      onScreen.current = false;
      returns.remove();
    };
  }, []);

  async function share(content: PictureContent): Promise<void> {
    setBusy(true);
    try {
      const bytes = await (await loadDrawing()).png(content);
      // The journal was locked in the meantime, and a draft would open over the lock.
      if (!onScreen.current) return;
      const attachment = { name: 'chart.png', type: 'image/png', bytes };
      if ((await sharePicture(attachment, 'My chart')) === 'downloaded')
        toast({ message: 'A draft with the picture was downloaded. Open it in your mail app.' });
    } catch (error) {
      toast({ message: `No draft was opened. ${explain(error)}` });
    } finally {
      setBusy(false);
    }
  }

  return { hasMail, busy, share };
}
