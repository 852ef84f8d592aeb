export { default } from '@/components/my-schedule/MyScheduleScreen';
