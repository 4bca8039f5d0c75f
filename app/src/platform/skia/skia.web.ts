/** Fetches CanvasKit, 8 MB, from beside the app. Nothing may import Skia before this has finished. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
}
