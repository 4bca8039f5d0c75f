import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from './root/Root';

registerRootComponent(Root);
