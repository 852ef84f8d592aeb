export { default } from '@/components/tallies/TalliesScreen';
