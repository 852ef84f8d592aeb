export { default } from '@/components/groups/GroupPickerScreen';
