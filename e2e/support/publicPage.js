import { createOwnedGroup } from './groups';
import { addDaysToDate } from '../../lib/dates';

const HOUR_MS = 60 * 60 * 1000;
const LISTED_DAY_COUNT = 15;

/** Returns a zone in which it is about noon, so that no test runs across midnight or hand-off. */
function findMiddayZone() {
	const offsetHours = 12 - new Date().getUTCHours();
	return {
		// The sign of an Etc zone is the opposite of its UTC offset.
		timeZone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
		today: new Date(Date.now() + offsetHours * HOUR_MS).toISOString().slice(0, 10),
	};
}

/** Creates a group in which `names` rotate through every listed day; the first is on call now. */
export async function createScheduledGroup(names, extraPositionNames = []) {
	const { timeZone, today } = findMiddayZone();
	const group = await createOwnedGroup({ colleagueNames: names, timeZone });
	await group.addPositions(extraPositionNames);
	const { positions } = await group.sendRequest('GET', '');
	for (const [positionIndex, position] of positions.entries()) {
		for (let dayIndex = 0; dayIndex < LISTED_DAY_COUNT; dayIndex += 1) {
			const memberId = group.colleagueIds[(dayIndex + positionIndex) % names.length];
			await group.assignDay(addDaysToDate(today, dayIndex), memberId, position.id);
		}
	}
	const { url } = await group.sendRequest('GET', '/public-link');
	return { ...group, today, publicUrl: url };
}
