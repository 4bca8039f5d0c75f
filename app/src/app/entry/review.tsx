export { RateScreen as default } from '@/features/activities/rate/RateScreen';
