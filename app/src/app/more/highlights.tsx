export { TraitsScreen as default } from '@/features/trends/pages/TraitsScreen';
