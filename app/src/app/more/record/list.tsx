export { WhoToTellScreen as default } from '@/features/health/tell/WhoToTellScreen';
