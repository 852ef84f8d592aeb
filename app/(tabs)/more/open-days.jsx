export { default } from '@/components/calendar/OpenDaysScreen';
