export { Root as default } from '@/root/Root';

export const unstable_settings = { anchor: '(tabs)' };
