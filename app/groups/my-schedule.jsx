export { default } from '@/components/my-schedule/StandaloneMyScheduleScreen';
