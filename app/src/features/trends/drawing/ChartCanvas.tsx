import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { PlotDrawing } from './PlotDrawing';
import type { PlotProps } from './PlotDrawing';

export function ChartCanvas(plot: PlotProps): ReactNode {
  return (
    <Canvas style={{ width: plot.width, height: plot.height }}>
      <PlotDrawing {...plot} />
    </Canvas>
  );
}
