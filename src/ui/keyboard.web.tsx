// A browser keeps the field in use clear of its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as ClearOfKeyboard, Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';
