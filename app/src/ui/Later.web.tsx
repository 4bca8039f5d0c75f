import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { afterFrame } from './afterFrame.web';

export function Later({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => afterFrame(() => setDue(true)), []);
  return isDue && children;
}
