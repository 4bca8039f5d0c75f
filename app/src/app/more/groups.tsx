export { SourcesScreen as default } from '@/features/trends/pages/SourcesScreen';
