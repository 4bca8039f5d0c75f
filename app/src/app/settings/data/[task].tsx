export { DataScreen as default } from '@/features/backup/DataScreen';
