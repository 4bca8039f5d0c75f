import { t } from '@lingui/core/macro';
import ArrowLeft from 'lucide/dist/esm/icons/arrow-left.mjs';
import ArrowRight from 'lucide/dist/esm/icons/arrow-right.mjs';
import Camera from 'lucide/dist/esm/icons/camera.mjs';
import CircleUser from 'lucide/dist/esm/icons/circle-user.mjs';
import ImagePlus from 'lucide/dist/esm/icons/image-plus.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { MOST_PHOTOS } from '@/domain/photos';
import { hasCamera } from '@/platform/photos/pickPhotos';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAttempt } from '@/toolkit/useAttempt';
import { StoredPhoto } from '@/parts/person/StoredPhoto';
import { photoName } from './PhotoControls';
import type { PhotoPicking } from './usePhotoPicking';

interface Props {
  ids: readonly string[];
  onChange: (ids: string[]) => void;
}

const DENIALS = {
  library: () =>
    t`Diary is not allowed to see your photos. Allow it in the system’s settings, or save without photos.`,
  camera: () =>
    t`Diary is not allowed to use the camera. Allow it in the system’s settings, or save without photos.`,
};

const tileName = (number: number): string => t`Photo ${number}`;

function PhotoActions({
  ids,
  at,
  onChange,
  onClose,
}: Props & { at: number; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const id = ids[at]!;
  const others = ids.filter((other) => other !== id);
  const moveTo = (place: number) => () => onChange([...others.slice(0, place), id, ...others.slice(place)]);
  return (
    <Sheet title={photoName(at, ids.length)} onClose={onClose}>
      <Box style={styles.preview}>
        <StoredPhoto id={id} sharp fit="contain" />
      </Box>
      {at > 1 && <Button label={t`Make it the first`} look="neutral" icon={CircleUser} onPress={moveTo(0)} />}
      {at > 0 && <Button label={t`Move earlier`} look="neutral" icon={ArrowLeft} onPress={moveTo(at - 1)} />}
      {at < others.length && (
        <Button label={t`Move later`} look="neutral" icon={ArrowRight} onPress={moveTo(at + 1)} />
      )}
      <Button label={t`Remove photo`} look="danger" onPress={() => onChange(others)} />
    </Sheet>
  );
}

function hintFor(count: number): string {
  const most = MOST_PHOTOS;
  if (count === 0) return t`Up to ${most}. They are kept inside the journal, without their location.`;
  if (count >= most) return t`A contact can have up to ${most}. Tap one to move or remove it.`;
  return t`The first shows in lists. Tap one to move or remove it.`;
}

export function PhotosField({ ids, onChange, picking }: Props & { picking: PhotoPicking }): ReactNode {
  const styles = useStyles();
  const attempt = useAttempt();
  const [chosen, choose] = useState<number | null>(null);
  const { pick, preparing, problem, denied } = picking;
  const source = { look: 'secondary', style: styles.source, busy: preparing } as const;

  return (
    <Field label={t`Photos`} problem={problem} hint={hintFor(ids.length)}>
      {ids.length > 0 && (
        <Box style={styles.wrap}>
          {ids.map((id, at) => (
            <Touchable key={id} aria-label={tileName(at + 1)} onPress={() => choose(at)} style={styles.tile}>
              <StoredPhoto id={id} />
            </Touchable>
          ))}
        </Box>
      )}
      {ids.length < MOST_PHOTOS && (
        <Box style={styles.wrap}>
          <Button {...source} label={t`Add photos`} icon={ImagePlus} onPress={() => pick('library')} />
          {hasCamera() && (
            <Button {...source} label={t`Camera`} icon={Camera} onPress={() => pick('camera')} />
          )}
        </Box>
      )}
      {denied && (
        <>
          <Notice>{DENIALS[denied]()}</Notice>
          <Button
            label={t`Open system settings`}
            look="plain"
            onPress={() => attempt(() => Linking.openSettings())}
          />
        </>
      )}
      {chosen !== null && (
        <PhotoActions
          ids={ids}
          at={chosen}
          onClose={() => choose(null)}
          onChange={(changed) => {
            choose(null);
            onChange(changed);
          }}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: 2 },
  tile: { width: 75, height: 75, overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.fill },
  source: { flexGrow: 1, paddingHorizontal: space.md },
  preview: { height: 200 },
}));
