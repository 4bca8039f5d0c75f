export { YearScreen as default } from '@/features/trends/YearScreen';
