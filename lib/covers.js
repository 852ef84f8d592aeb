// The choices and wording of the Get cover sheet. `options` is a CoverOptionsResponse.
import { formatDate, formatTimeOfDay } from './dates';
import { formatShiftInterval, isShiftInProgress } from './shifts';
import { formatList } from './text';

const TIME_STEP_MS = 30 * 60 * 1000;
// In a final month, an editor can assign cover from this long before a shift.
const URGENT_COVER_MS = 24 * 60 * 60 * 1000;

/** Returns the date of `turn`, and the later `days` whose shift in its position starts within 24 hours. */
export function listUrgentCoverDates(turn, days, now) {
	const isUrgent = ({ positionId, shift }) =>
		positionId === turn.assignment.positionId &&
		Date.parse(shift.startsAt) - now <= URGENT_COVER_MS;
	const laterDays = days.filter(
		({ date, assignments }) => date > turn.date && assignments.some(isUrgent),
	);
	return [turn.date, ...laterDays.map(({ date }) => date)];
}

/** Returns the shift's half hours and both its ends as options. A value is YYYY-MM-DDTHH:mm. */
export function listTimeOptions(date, { startTime, endDate, endTime }) {
	// Wall-clock times are parsed as UTC, in which no hour is skipped or repeated.
	const [start, end] = [`${date}T${startTime}Z`, `${endDate}T${endTime}Z`].map(Date.parse);
	const timestamps = [start];
	for (let next = start - (start % TIME_STEP_MS) + TIME_STEP_MS; next < end; next += TIME_STEP_MS) {
		timestamps.push(next);
	}
	return [...timestamps, end].map((timestamp) => {
		const value = new Date(timestamp).toISOString().slice(0, 16);
		const [day, time] = value.split('T');
		return { value, label: `${formatDate(day, 'EEE')} ${formatTimeOfDay(time)}` };
	});
}

/**
 * Returns the initial `{ mode, start, end }`: from now, else a gap in the shift, else all of it.
 * With `isPartial`, a shift that is not running starts in the mode `times`.
 */
export function buildDefaultPeriod({ shift, segments }, now, isPartial) {
	const gap = segments.length > 1 && segments.find((segment) => !segment.memberId);
	const [first, last] = gap ? [gap, gap] : [segments[0], segments.at(-1)];
	const plannedMode = gap || isPartial ? 'times' : 'whole';
	return {
		mode: isShiftInProgress(shift, now) ? 'now' : plannedMode,
		start: `${first.startDate}T${first.startTime}`,
		end: `${last.endDate}T${last.endTime}`,
	};
}

/** Returns the CoverHoursInput of a period. */
export function buildHoursInput({ mode, start, end }) {
	const [startDate, startTime] = start.split('T');
	const [endDate, endTime] = end.split('T');
	const inputs = {
		now: { startsNow: true },
		whole: {},
		times: { startDate, startTime, endDate, endTime },
	};
	return inputs[mode];
}

export const formatHours = (hours, date, timeZone) =>
	formatList(hours.map((shift) => formatShiftInterval({ date, shift }, timeZone)));

/** Describes the next step of a request. */
export const formatRequestNote = ({ isUrgent }) =>
	isUrgent
		? 'You stay on call until a colleague accepts. No approval is needed this close to the shift.'
		: 'The call stays yours until the request goes through.';

/** Lists who is and is not notified of an assignment of `hours` to `memberId`. */
export function formatAssignmentNote({ segments }, hours, memberId, { getMember }) {
	const hasOverlap = (segment, { startsAt, endsAt }) =>
		Date.parse(segment.startsAt) < Date.parse(endsAt) &&
		Date.parse(startsAt) < Date.parse(segment.endsAt);
	const replacedIds = segments
		.filter((segment) => segment.memberId && hours.some((item) => hasOverlap(segment, item)))
		.map((segment) => segment.memberId);
	const members = [...new Set([memberId, ...replacedIds])].map(getMember);
	const unreached = members.filter((member) => !member.hasAccount);
	const formatNames = (items) => formatList(items.map((member) => member.displayName));
	return unreached.length > 0
		? `Tell ${formatNames(unreached)} yourself: only members who have signed in are notified.`
		: `${formatNames(members)} will be notified.`;
}
