import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Circle, Line, Path, Polyline, Rect } from 'react-native-svg';
import { filesAt } from '../../../scripts/files';
import { Icon } from './Icon';

const inUse = new Set(
  filesAt('app/src').flatMap((file) => readFileSync(file, 'utf8').match(/lucide\/dist\/[\w/-]+\.mjs/g) ?? []),
);

test('every icon in use is drawn whole, with its paths as one', () => {
  expect(inUse.size).toBeGreaterThan(50);
  for (const name of inUse) {
    const shape = jest.requireActual(name).default;
    render(<Icon shape={shape} />);
    const paths = shape.filter(([tag]) => tag === 'path').map(([, attributes]) => attributes);
    const others = [Circle, Line, Polyline, Rect].flatMap((part) => screen.UNSAFE_queryAllByType(part));
    const ownPaths = screen.UNSAFE_queryAllByType(Path).filter(({ parent }) => parent.type !== Polyline);

    expect([name, others.length]).toEqual([name, shape.length - paths.length]);
    // Joining would lose any other attribute, and would shift a path whose first move is relative.
    expect(paths).toEqual(paths.map(({ d }) => ({ d })));
    expect(ownPaths.map(({ props }) => props.d).join('|')).toBe(
      paths.map(({ d }) => (d.startsWith('M') ? d : `M0,0${d}`)).join(''),
    );
  }
});
