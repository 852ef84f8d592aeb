export { default } from '@/components/report/ReportScreen';
