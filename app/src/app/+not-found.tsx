export { Gone as default } from '@/toolkit/Loaded';
