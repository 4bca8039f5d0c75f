export { Gone as default } from '@/features/shell/Loaded';
