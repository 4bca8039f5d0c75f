import { drawAsPicture, Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

interface Size {
  width: number;
  height: number;
  /** Pixels to a point. */
  scale: number;
}

/** Draws in memory, with no GPU, and lends the snapshot to `read`. */
export async function snapshot<T>(
  drawing: ReactElement,
  { width, height, scale }: Size,
  read: (image: SkImage) => T,
): Promise<T> {
  const picture = await drawAsPicture(drawing);
  const surface = Skia.Surface.Make(Math.round(width * scale), Math.round(height * scale));
  if (!surface) throw new Error('no memory for a picture');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(scale, scale);
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  try {
    return read(image);
  } finally {
    for (const held of [image, surface, picture]) held.dispose();
  }
}
