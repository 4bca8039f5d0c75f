import { loadSkia } from '@/platform/skia/skia';
import type { Drawing } from './drawing/drawing';

let loading: Promise<Drawing> | undefined;

/** Loads Skia, the chart library and the font, the first time that a chart is wanted. */
export function loadDrawing(): Promise<Drawing> {
  loading ??= loadSkia()
    .then(() => import('./drawing/drawing'))
    .then(({ prepareDrawing }) => prepareDrawing())
    .catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
  return loading;
}
