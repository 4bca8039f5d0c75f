export { SelectionScreen as default } from '@/features/activities/list/SelectionScreen';
