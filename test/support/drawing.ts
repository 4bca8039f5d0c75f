import { act, screen } from '@testing-library/react-native';

/** React's flag on a component whose function was called. Its developer tools count renders the same way. */
const PERFORMED_WORK = 1;

function collect(fiber, names: string[]) {
  for (let each = fiber; each; each = each.sibling) {
    const component = each.type?.render ?? each.type;
    if (typeof component === 'function' && each.flags & PERFORMED_WORK)
      names.push(component.displayName ?? component.name);
    if (each.child !== each.alternate?.child) collect(each.child, names);
  }
}

/** The components that some work draws, by name, and in how many commits, until the app is at rest again. */
export async function drawnBy(work: () => Promise<unknown>) {
  let fiber = screen.UNSAFE_root._fiber;
  while (fiber.return) fiber = fiber.return;
  const root = fiber.stateNode;
  const names: string[] = [];
  let commits = 0;
  let { current } = root;
  Object.defineProperty(root, 'current', {
    configurable: true,
    get: () => current,
    set(finished) {
      commits += 1;
      if (finished.child !== current.child) collect(finished.child, names);
      current = finished;
    },
  });
  await work();
  for (let quiet = 0, seen = -1; quiet < 3; seen = commits) {
    await act(() => jest.advanceTimersByTimeAsync(20));
    quiet = commits === seen ? quiet + 1 : 0;
  }
  Object.defineProperty(root, 'current', { value: current, writable: true });
  return {
    commits,
    renders: names.length,
    times: (name: string) => names.filter((each) => each === name).length,
  };
}
