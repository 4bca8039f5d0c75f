export { ClinicScreen as default } from '@/features/trends/ClinicScreen';
