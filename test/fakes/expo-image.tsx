import { View } from 'react-native';

/** Draws nothing, and keeps its props for a test to read. The library's default cache is the disk. */
export const Image = (props: object) => <View testID="picture" {...{ cachePolicy: 'disk', ...props }} />;
