import type { ReactNode } from 'react';
import { Picture } from '@/ui/Picture';
import type { PictureProps } from '@/ui/Picture';
import { usePhoto } from './usePhoto';

interface Props extends Pick<PictureProps, 'fit'> {
  id: string;
  /** The full picture, with the thumbnail standing in until it is read. */
  sharp?: boolean;
}

export function StoredPhoto({ id, sharp, fit }: Props): ReactNode {
  const image = usePhoto(sharp ? id : undefined, 'image').data;
  const thumbnail = usePhoto(image ? undefined : id, 'thumbnail').data;
  const uri = image ?? thumbnail;
  return uri ? <Picture uri={uri} fit={fit} /> : null;
}
