export { default } from '@/components/request-rounds/RequestRoundScreen';
