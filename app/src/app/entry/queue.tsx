export { RateInTurnScreen as default } from '@/features/activities/rate/RateInTurnScreen';
