export { default } from '@/components/boards/BoardsScreen';
