export const POLLING_DELAY_MESSAGE =
	'Calendars can take up to a day to show a change. Evencall always has the current schedule.';
