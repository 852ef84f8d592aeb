// Finds who is on call at an instant, and who is next, in the segments that the server sent.
import { addDaysToDate, addMonthsToMonth, getMonthOfDate, getPhoneDate } from './dates';
import { findCoveredMemberId } from './days';
import { hasShiftEnded, isShiftInProgress } from './shifts';

// In any two time zones, the date of the shift in progress is at most this far behind the phone's.
const MAX_SHIFT_DATE_LAG_DAYS = 3;

/** Returns the months that can have a running call, and the next, so that its hand-off works offline. */
export function listOnCallMonths() {
	const phoneDate = getPhoneDate();
	return [
		getMonthOfDate(addDaysToDate(phoneDate, -MAX_SHIFT_DATE_LAG_DAYS)),
		getMonthOfDate(phoneDate),
		addMonthsToMonth(getMonthOfDate(phoneDate), 1),
	];
}

const getStartTime = (turn) => Date.parse(turn.segment.startsAt);

const isContinuation = (turn, next) =>
	turn.lastSegment.endsAt === next.segment.startsAt &&
	turn.segment.memberId === next.segment.memberId &&
	turn.coveredMemberId === next.coveredMemberId;

/**
 * Returns the unfinished turns of `days` in date order. A turn is one member's
 * uninterrupted time in one position, from `segment` (of `assignment` on `date`) to `lastSegment`
 * (on `lastDate`).
 */
function listTurns(days, now) {
	const turns = [];
	const latestByPosition = {};
	for (const { date, assignments } of days) {
		for (const assignment of assignments) {
			for (const segment of assignment.segments.filter((item) => !hasShiftEnded(item, now))) {
				const coveredMemberId = findCoveredMemberId(assignment, segment);
				const turn = {
					date,
					assignment,
					segment,
					lastSegment: segment,
					lastDate: date,
					coveredMemberId,
				};
				const latest = latestByPosition[assignment.positionId];
				if (latest && isContinuation(latest, turn)) {
					Object.assign(latest, { lastSegment: segment, lastDate: date });
				} else {
					latestByPosition[assignment.positionId] = turn;
					turns.push(turn);
				}
			}
		}
	}
	return turns;
}

const hasSamePosition = (first, second) =>
	first.assignment.positionId === second.assignment.positionId;

/**
 * Returns the `running` turns in the order of `positions`, each with the `next` turn of its position
 * if one is known, and the first `upcoming` turn of each position that is not running. A running
 * turn that `reachesLastDay` of `days` can continue after it.
 */
export function resolveOnCall(days, positions, now) {
	const turns = listTurns(days, now);
	const turnsByPosition = positions
		.map(({ id }) => turns.filter((turn) => turn.assignment.positionId === id))
		.filter((positionTurns) => positionTurns.length > 0);
	const running = turnsByPosition
		.filter(([turn]) => isShiftInProgress(turn.segment, now))
		.map(([turn, next]) => ({
			...turn,
			next,
			reachesLastDay: !next && turn.lastDate === days.at(-1).date,
		}));
	const upcoming = turnsByPosition
		.map(([turn]) => turn)
		.filter((turn) => !running.some((item) => hasSamePosition(item, turn)))
		.sort((first, second) => getStartTime(first) - getStartTime(second));
	return { running, upcoming };
}

/** Returns the turn that begins when `turn` ends, as the night's does after the day's, if any. */
export const findSuccessor = (turn, upcoming) =>
	[turn.next, ...upcoming].find((item) => item?.segment.startsAt === turn.lastSegment.endsAt);
