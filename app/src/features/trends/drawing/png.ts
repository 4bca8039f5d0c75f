import { drawAsPicture, Skia } from '@shopify/react-native-skia';
import { createElement } from 'react';
import { PICTURE_SCALE } from './scene';
import type { Scene } from './scene';
import { SkiaMarks } from './SkiaMarks';

/** Draws in memory, with no GPU. */
export async function pngOf(scene: Scene): Promise<Uint8Array<ArrayBuffer>> {
  const picture = await drawAsPicture(createElement(SkiaMarks, { scene }));
  const surface = Skia.Surface.Make(scene.width * PICTURE_SCALE, scene.height * PICTURE_SCALE);
  if (!surface) throw new Error('no memory for a picture');
  const canvas = surface.getCanvas();
  canvas.scale(PICTURE_SCALE, PICTURE_SCALE);
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  try {
    return new Uint8Array(image.encodeToBytes());
  } finally {
    for (const held of [image, surface, picture]) held.dispose();
  }
}
