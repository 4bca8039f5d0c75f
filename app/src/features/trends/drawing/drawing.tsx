import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { loadData, Skia } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';
import { ChartCanvas } from './ChartCanvas';
import { chartsPng } from './picture';
import type { PictureContent } from './picture';
import type { PlotProps } from './PlotDrawing';

/** All that needs Skia. Reach it through `loadDrawing` alone. */
export interface Drawing {
  Canvas: ComponentType<Omit<PlotProps, 'typeface'>>;
  png(content: PictureContent): Promise<Uint8Array<ArrayBuffer>>;
}

export async function prepareDrawing(): Promise<Drawing> {
  const typeface = await loadData(Inter_400Regular, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error('the chart’s font cannot be read');
  return {
    Canvas: (plot) => <ChartCanvas {...plot} typeface={typeface} />,
    png: (content) => chartsPng(content, typeface),
  };
}
