import { initialWindowMetrics } from 'react-native-safe-area-context';

const NONE = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

/** With none, nothing is drawn until the safe area has been measured. A browser knows it only then. */
export const INITIAL_SAFE_AREA = initialWindowMetrics ?? NONE;
