export { CURRENT_YEAR, NEXT_YEAR } from './dates';
