export { ActivityEditorScreen as default } from '@/features/activities/editor/ActivityEditorScreen';
