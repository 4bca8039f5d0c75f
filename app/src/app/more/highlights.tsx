export { StandoutsScreen as default } from '@/features/trends/StandoutsScreen';
