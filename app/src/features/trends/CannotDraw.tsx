import type { ReactNode } from 'react';
import { Notice } from '@/ui/states';

export function CannotDraw(): ReactNode {
  return <Notice>The chart could not be drawn. Its table has the same figures.</Notice>;
}
