export { default } from '@/components/more/MoreMenuScreen';
