export { RhythmScreen as default } from '@/features/trends/pages/RhythmScreen';
