// Plans the reminders that the phone shows on the evening before a call or block.
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

export const DEFAULT_REMINDER_SETTINGS = { isEnabled: true, time: '19:00' };

/** Returns what reminders need of the MyCallResponse items that begin a call or block. */
export const listCallStarts = (calls) =>
	calls
		.filter((call) => !call.isContinuation)
		.map(({ groupId, groupName, positionId, isDraft, shift }) => ({
			id: `${positionId} ${shift.startsAt}`,
			groupId,
			groupName,
			isDraft,
			startsAt: Date.parse(shift.startsAt),
		}));

/** `time` is HH:mm in the device time zone, on the day before the start. */
export function buildReminders(callStarts, { isEnabled, time }, now) {
	const [hours, minutes] = time.split(':').map(Number);
	return callStarts
		.filter(({ startsAt }) => isEnabled && startsAt > now)
		.slice(0, MAX_REMINDER_COUNT)
		.map(({ id, groupId, groupName, isDraft, startsAt }) => ({
			id,
			groupId,
			title: groupName,
			body: `${isDraft ? 'The draft schedule has you' : 'You are'} on call tomorrow, as of the last sync. Tap to check.`,
			remindAt: set(subDays(startsAt, 1), { hours, minutes, seconds: 0 }).getTime(),
		}));
}
