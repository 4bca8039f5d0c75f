import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Scene } from './scene';
import { SkiaMarks } from './SkiaMarks';

export function Drawing({ scene }: { scene: Scene }): ReactNode {
  return (
    <Canvas style={{ width: scene.width, height: scene.height }}>
      <SkiaMarks scene={scene} />
    </Canvas>
  );
}
