import type { ReactNode } from 'react';
import type { PictureProps } from './Picture';

/** A plain image, because React Native Web's remembers what it has shown. */
export function Picture({ uri, fit = 'cover' }: PictureProps): ReactNode {
  return (
    <img
      src={uri}
      alt=""
      draggable={false}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
