export { ContactEditorScreen as default } from '@/features/people/ContactEditorScreen';
