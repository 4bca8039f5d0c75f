export { PeopleScreen as default } from '@/features/people/list/PeopleScreen';
