import { AlphaType, ColorType } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { CannotDraw } from '../CannotDraw';
import { PlotDrawing } from './PlotDrawing';
import type { PlotProps } from './PlotDrawing';
import { snapshot } from './snapshot';

function pixelsOf(image: SkImage): ImageData {
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { ...size, ...format })!;
  return new ImageData(new Uint8ClampedArray(pixels), size.width, size.height);
}

/** Copies a snapshot to a plain canvas. Skia's own needs WebGL, and wakes the page at every frame. */
export function ChartCanvas({ trends, chart, width, height, colors, typeface }: PlotProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let wanted = true;
    const drawing = <PlotDrawing {...{ trends, chart, width, height, colors, typeface }} />;
    snapshot(drawing, { width, height, scale: devicePixelRatio }, pixelsOf)
      .then((pixels) => {
        if (!wanted || !canvas.current) return;
        Object.assign(canvas.current, { width: pixels.width, height: pixels.height });
        canvas.current.getContext('2d')!.putImageData(pixels, 0, 0);
      })
      .catch(() => setFailed(true));
    return () => void (wanted = false);
  }, [trends, chart, width, height, colors, typeface]);

  return failed ? <CannotDraw /> : <canvas ref={canvas} style={{ width, height }} />;
}
