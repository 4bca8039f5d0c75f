export { LicencesScreen as default } from '@/features/settings/about/LicencesScreen';
