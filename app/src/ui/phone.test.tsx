import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { pick } from '@test/fakes/@react-native-community/datetimepicker';
import { Button } from './Button';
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

test('a date picker goes with its screen, as at a lock', async () => {
  show(<WhenInput mode="date" label="Day" value="2026-11-18" onChange={jest.fn()} />);
  fireEvent.press(screen.getByLabelText('Day'));
  screen.rerender(<></>);
  await expect(pick('date', new Date())).rejects.toThrow(/date picker/);
});
