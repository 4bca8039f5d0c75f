export { DeskScreen as default } from '@/features/health/DeskScreen';
