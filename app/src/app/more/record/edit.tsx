export { TestEditorScreen as default } from '@/features/health/TestEditorScreen';
