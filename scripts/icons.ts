import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import loadCanvasKit from 'canvaskit-wasm';
import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import { palettes } from '@/ui/palettes';

interface Icon {
  file: string;
  pixels: number;
  /** A system that cuts its own shape gets a `square`; Android puts `none` on a ground of its own. */
  tile: 'square' | 'rounded' | 'none';
  scale?: number;
}

const ICONS: Icon[] = [
  { file: 'app/assets/icon.png', pixels: 1024, tile: 'square' },
  // Android shows only the middle two thirds.
  { file: 'app/assets/adaptive-icon.png', pixels: 1024, tile: 'none', scale: 2 / 3 },
  { file: 'app/assets/splash.png', pixels: 512, tile: 'rounded' },
  { file: 'app/public/icons/192.png', pixels: 192, tile: 'rounded' },
  { file: 'app/public/icons/512.png', pixels: 512, tile: 'rounded' },
  { file: 'app/public/icons/full.png', pixels: 512, tile: 'square' },
];

/** A closed notebook with a spine and a label, on a grid of 100. */
function draw(kit: CanvasKit, canvas: Canvas, { tile, scale = 1 }: Icon): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  const box = (x: number, y: number, width: number, height: number, radius = 0): void =>
    canvas.drawRRect(kit.RRectXY(kit.XYWHRect(x, y, width, height), radius, radius), paint);

  paint.setColor(kit.parseColorString(palettes.light.accent));
  if (tile !== 'none') box(0, 0, 100, 100, tile === 'rounded' ? 22 : 0);

  canvas.translate(50 * (1 - scale), 50 * (1 - scale));
  canvas.scale(scale, scale);
  canvas.saveLayer();
  paint.setColor(kit.parseColorString(palettes.light.onAccent));
  box(27, 22, 46, 56, 6);
  paint.setBlendMode(kit.BlendMode.Clear);
  box(35, 20, 2.5, 60);
  box(45, 35, 20, 4, 2);
  box(45, 44, 13, 4, 2);
  canvas.restore();
}

async function main(): Promise<void> {
  const kit = await loadCanvasKit();
  for (const icon of ICONS) {
    const surface = kit.MakeSurface(icon.pixels, icon.pixels)!;
    const canvas = surface.getCanvas();
    canvas.clear(kit.TRANSPARENT);
    canvas.scale(icon.pixels / 100, icon.pixels / 100);
    draw(kit, canvas, icon);
    mkdirSync(dirname(icon.file), { recursive: true });
    writeFileSync(icon.file, surface.makeImageSnapshot().encodeToBytes()!);
  }
}

void main();
