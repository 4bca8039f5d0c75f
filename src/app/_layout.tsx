export { Root as default } from '@/features/shell/Root';

export const unstable_settings = { anchor: '(tabs)' };
