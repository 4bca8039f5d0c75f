export { TimeTogetherScreen as default } from '@/features/trends/pages/OutlayScreens';
