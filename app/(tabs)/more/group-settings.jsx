export { default } from '@/components/groups/GroupSettingsScreen';
