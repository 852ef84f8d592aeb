export { default } from '@/components/members/MembersScreen';
