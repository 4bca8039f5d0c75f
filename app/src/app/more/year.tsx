export { YearScreen as default } from '@/features/trends/pages/YearScreen';
