export { default } from '@/components/invites/InviteAcceptScreen';
