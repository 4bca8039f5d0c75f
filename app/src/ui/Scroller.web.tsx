import { useRef } from 'react';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Revealing, ROOM_ABOVE_FIELD } from './reveal';
import type { ScrollerProps } from './Scroller';
import { useTopOfTab } from './topOfTab';

const topOf = (element: unknown): number => (element as Element).getBoundingClientRect().top;

/** A browser keeps the field in use clear of its keyboard by itself. The class is in public/index.html. */
export function Scroller({ style, children }: ScrollerProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  useTopOfTab(() => scroller.current?.scroll({ top: 0, behavior: 'smooth' }));

  function show(field: unknown): void {
    const view = scroller.current;
    view?.scroll({ top: view.scrollTop + topOf(field) - topOf(view) - ROOM_ABOVE_FIELD, behavior: 'smooth' });
  }

  return (
    <div ref={scroller} className="box scroller" tabIndex={0}>
      <Box style={style}>
        <Revealing show={show}>{children}</Revealing>
      </Box>
    </div>
  );
}
