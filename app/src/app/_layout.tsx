export { StackLayout as default } from '@/root/StackLayout';

export const unstable_settings = { anchor: '(tabs)' };
