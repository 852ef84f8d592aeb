export { default } from '@/components/messages/MessagesScreen';
