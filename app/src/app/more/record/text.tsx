export { MessageEditorScreen as default } from '@/features/health/tell/MessageEditorScreen';
