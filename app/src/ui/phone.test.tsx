import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { cancelPicker, pick } from '@test/fakes/@react-native-community/datetimepicker';
import { device } from '@test/support/device';
import { Button } from './Button';
import { Chip } from './Chip';
import * as elements from './elements';
import { Segmented } from './Segmented';
import { StarsField } from './Stars';
import { Sheet } from './Sheet';
import { Notice } from './states';
import { TextField } from './TextField';
import { UiProvider } from './UiProvider';
import { WhenInput } from './WhenInput';

const show = (content) => render(content, { wrapper: UiProvider });

describe('one sheet over another', () => {
  const closed = jest.fn();
  const sheet = (title: string) => (
    <Sheet title={title} onClose={() => closed(title)}>
      <Button label={`In ${title}`} onPress={jest.fn()} />
    </Sheet>
  );
  const page = (lower?, upper?) => (
    <>
      <Button label="Behind" onPress={jest.fn()} />
      {lower}
      {upper}
    </>
  );

  /** Testing Library honours `aria-modal`, which Android does not. */
  function talkBackReaches(label: string) {
    let view = screen.getByLabelText(label, { includeHiddenElements: true });
    while (view && !view.props['aria-hidden']) view = view.parent;
    return !view;
  }

  test('TalkBack reaches only the uppermost, and the page again once both are closed', () => {
    show(page(sheet('lower')));
    screen.rerender(page(sheet('lower'), sheet('upper')));
    expect(['Behind', 'In lower', 'In upper'].filter(talkBackReaches)).toEqual(['In upper']);
    screen.rerender(page(sheet('lower')));
    expect(['Behind', 'In lower'].filter(talkBackReaches)).toEqual(['In lower']);
    screen.rerender(page());
    expect(talkBackReaches('Behind')).toBe(true);
  });

  test('Back closes the uppermost, also after the lower was drawn again', () => {
    // As on Android: the handler that was added last is asked first.
    const handlers = new Set<() => unknown>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    });
    const upper = sheet('upper');
    show(page(sheet('lower'), upper));
    screen.rerender(page(sheet('lower'), upper));
    act(() => void [...handlers].reverse().some((handler) => handler()));
    expect(closed.mock.calls).toEqual([['upper']]);
  });
});

test('a screen reader is told of each problem as it appears, once', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  show(<TextField label="Name" />);
  screen.rerender(<TextField label="Name" problem="Enter a name." />);
  screen.rerender(<TextField label="Name" problem="Enter a name." value=" " />);
  screen.rerender(<Notice problem>Not saved.</Notice>);
  expect(announce.mock.calls).toEqual([['Enter a name.'], ['Not saved.']]);
});

test('[platform] a date picker goes with its screen, as at a lock', async () => {
  show(<WhenInput mode="date" label="Day" value="2026-11-18" onChange={jest.fn()} />);
  fireEvent.press(screen.getByLabelText('Day'));
  screen.rerender(<></>);
  await expect(pick('date', new Date())).rejects.toThrow(/date picker/);
});

test('[platform] a picked day is the one that the phone showed, after travel too, and backing out changes nothing', async () => {
  device.timeZone = 'Pacific/Auckland';
  const onChange = jest.fn();
  show(<WhenInput mode="date" label="Day" value="2026-11-18" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Day'));
  await cancelPicker();
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Day'));
  await pick('date', new Date('2026-11-20T12:00+13:00'));
  for (const done of screen.queryAllByRole('button', { name: 'Done' })) fireEvent.press(done);
  expect(onChange.mock.calls).toEqual([['2026-11-20']]);
});

test('a sheet closes when it is dragged away, and a screen reader reaches each of its parts', () => {
  const onClose = jest.fn();
  show(
    <Sheet title="Tidy up" onClose={onClose} footer={<Button label="Go" onPress={jest.fn()} />}>
      <Button label="Inside" onPress={jest.fn()} />
    </Sheet>,
  );
  for (const name of ['Close', 'Inside', 'Go']) {
    let view = screen.getByRole('button', { name }).parent;
    while (view && !(typeof view.type === 'string' && view.props.accessible)) view = view.parent;
    expect(view).toBeNull();
  }
  fireEvent(screen.getByTestId('sheet'), 'dragAway');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a star, a chip or a segment is drawn again only when it changes, and still calls its latest handler', () => {
  const heard = [];
  const form = (value) => (
    <>
      <StarsField label="Overall" value={value} onChange={() => heard.push(value)} />
      {[1, 2, 3, 4].map((each) => (
        <Chip key={each} label={`Chip ${each}`} pressed={each === value} onPress={() => heard.push(value)} />
      ))}
      <Segmented
        label="Size"
        options={[1, 2, 3, 4].map((each) => ({ value: each, label: `Size ${each}` }))}
        value={value}
        onChange={() => heard.push(value)}
      />
    </>
  );
  show(form(2));
  const drawn = jest.spyOn(elements, 'useTouchable');
  screen.rerender(form(3));
  expect(drawn.mock.calls.map(([props]) => props['aria-label'])).toEqual(
    ['Overall', 'Chip', 'Size'].flatMap((name) => [`${name} 2`, `${name} 3`]),
  );
  for (const name of ['Overall 1', 'Chip 1', 'Size 1']) fireEvent.press(screen.getByLabelText(name));
  expect(heard).toEqual([3, 3, 3]);
});
