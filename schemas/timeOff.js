import { z } from 'zod';

import { countDaysBetween } from '@/lib/dates';
import { isAbsenceType } from '@/lib/timeOff';
import { isFormRepeating } from '@/lib/timeOffForm';

export const MAX_NOTE_LENGTH = 200;
export const MAX_ROUND_MONTH_COUNT = 12;
const MAX_DAY_COUNT = 366;

function findRangeErrors({ dates }) {
	const isTooLong = dates && countDaysBetween(dates.startDate, dates.endDate) >= MAX_DAY_COUNT;
	return {
		dates: dates
			? isTooLong && `Choose at most ${MAX_DAY_COUNT} days.`
			: 'Choose at least one day.',
	};
}

function findRepetitionErrors({ days, weeksOfMonth, hasEnd, repeatStartDate, repeatEndDate }) {
	return {
		days: days.length === 0 && 'Choose at least one weekday.',
		weeksOfMonth: weeksOfMonth.length === 0 && 'Choose at least one week.',
		repeatEndDate:
			hasEnd && !(repeatEndDate >= repeatStartDate) && 'Choose a day on or after the first day.',
	};
}

export const timeOffSchema = z
	.looseObject({
		note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
	})
	.superRefine((values, context) => {
		const lacksPosition = !isAbsenceType(values.type) && values.positionIds.length === 0;
		const messages = {
			...(isFormRepeating(values) ? findRepetitionErrors(values) : findRangeErrors(values)),
			positionIds: lacksPosition && 'Choose at least one position.',
		};
		for (const [name, message] of Object.entries(messages)) {
			if (message) {
				context.addIssue({ code: 'custom', path: [name], message });
			}
		}
	});

export const deadlineSchema = z.object({ deadline: z.string('Choose a deadline.') });

export const requestRoundSchema = deadlineSchema.extend({
	month: z.string(),
	monthCount: z.number(),
});
