export { TestScreen as default } from '@/features/health/TestScreen';
