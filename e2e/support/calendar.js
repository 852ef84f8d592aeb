import { formatDate } from '../../lib/dates';

/** The cell's accessible name continues with the day's holidays, assignees and conflicts. */
export const getDayCell = (page, date) =>
	page.getByRole('button', { name: new RegExp(`^${formatDate(date, 'EEEE, MMMM d')},`) });
