export { default } from '@/components/time-off/TimeOffScreen';
