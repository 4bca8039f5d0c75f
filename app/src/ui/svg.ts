export { Circle, Path, Polyline, Svg } from 'react-native-svg';
