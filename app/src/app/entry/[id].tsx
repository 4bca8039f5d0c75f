export { ActivityScreen as default } from '@/features/activities/page/ActivityScreen';
