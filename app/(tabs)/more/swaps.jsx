export { default } from '@/components/swaps/SwapsScreen';
