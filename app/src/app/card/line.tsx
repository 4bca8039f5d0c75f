export { NoteEditorScreen as default } from '@/features/people/notes/NoteEditorScreen';
