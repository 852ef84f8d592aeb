export { default } from '@/components/public-share/PublicShareScreen';
