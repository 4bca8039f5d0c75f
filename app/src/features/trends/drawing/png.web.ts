import { withoutSeries } from './paths';
import { ANCHORS, PICTURE_SCALE } from './scene';
import type { Label, Scene, Shape } from './scene';
import { SYSTEM_FONT } from './systemFont.web';

function write(pen: CanvasRenderingContext2D, { text, x, y, size, bold, room, anchor }: Label): void {
  const font = (points: number): string => `${bold ? 700 : 400} ${points}px ${SYSTEM_FONT}`;
  pen.font = font(size);
  const natural = pen.measureText(text).width;
  const width = Math.min(natural, room ?? natural);
  if (width < natural) pen.font = font((size * width) / natural);
  pen.fillText(text, x - width * ANCHORS[anchor ?? 'start'], y);
}

function trace(pen: CanvasRenderingContext2D, { d, stroke }: Shape): void {
  if (!stroke) return pen.fill(new Path2D(d));
  pen.lineWidth = stroke;
  pen.stroke(new Path2D(d));
}

export async function pngOf({ width, height, marks }: Scene): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: width * PICTURE_SCALE, height: height * PICTURE_SCALE });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('no memory for a picture');
  pen.scale(PICTURE_SCALE, PICTURE_SCALE);
  pen.lineJoin = 'round';
  for (const mark of withoutSeries(marks)) {
    pen.fillStyle = pen.strokeStyle = mark.color;
    pen.globalAlpha = (mark.type === 'shape' && mark.opacity) || 1;
    if (mark.type === 'label') write(pen, mark);
    else trace(pen, mark);
  }
  const file = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!file) throw new Error('no memory for a picture');
  return new Uint8Array(await file.arrayBuffer());
}
