import { useNavigation } from 'expo-router';

/** Returns how to count the screens at the top of the stack that are about one activity: its page, Rate, the editor. */
export function useActivityScreens(id: string): () => number {
  const navigation = useNavigation();
  return () => {
    const stack = [...(navigation.getState()?.routes ?? [])].reverse();
    const other = stack.findIndex(({ params }) => (params as { id?: string } | undefined)?.id !== id);
    return Math.max(1, other);
  };
}
