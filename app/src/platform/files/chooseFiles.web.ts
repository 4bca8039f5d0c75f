import { duringSystemScreen } from '../systemScreens/systemScreens';

type Options = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

/** What the owner picks in the browser's file chooser: nothing when they back out. */
export function chooseFiles(options: Options = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return duringSystemScreen(
    () =>
      new Promise<File[]>((resolve) => {
        input.addEventListener('change', () => resolve([...(input.files ?? [])]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }),
  ).finally(() => input.remove());
}
