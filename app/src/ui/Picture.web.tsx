import type { ReactNode } from 'react';
import type { PictureProps } from './Picture';

/** A plain image, because React Native Web's remembers what it has shown. The class is in public/index.html. */
export function Picture({ uri, fit = 'cover' }: PictureProps): ReactNode {
  return <img src={uri} alt="" draggable={false} className="picture" data-fit={fit} />;
}
