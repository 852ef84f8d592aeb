import { formatDate } from '@/lib/dates';

import { useToday } from './onCall';

/** Returns the year of the group's current date. */
export const useCurrentYear = () => Number(formatDate(useToday(), 'yyyy'));
