import { useTouchable } from './elements';
import type { TouchableProps } from './elements';

export type { TouchableProps };

/** The base of all that can be pressed. */
export const Touchable = (props: TouchableProps): ReturnType<typeof useTouchable> => useTouchable(props);
