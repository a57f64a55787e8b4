export { ShareInSheet as default } from '@/components/shareIn/ShareInSheet';
