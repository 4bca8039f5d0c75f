export { SpendingScreen as default } from '@/features/trends/pages/OutlayScreens';
