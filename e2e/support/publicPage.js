import { createAccount, createGroup } from './accounts';
import { addMembers } from './members';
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
	const account = await createAccount('Ada Park');
	const { id: groupId } = await createGroup(account, {
		timeZone,
		site: 'Riverside Medical Center',
	});
	const sendGroupRequest = (method, path, body) =>
		account.sendRequest(method, `/groups/${groupId}${path}`, body);
	const memberIds = await addMembers(account, groupId, names);
	for (const name of extraPositionNames) {
		await sendGroupRequest('POST', '/positions', { name });
	}
	const { positions } = await sendGroupRequest('GET', '');
	for (const [positionIndex, position] of positions.entries()) {
		for (let dayIndex = 0; dayIndex < LISTED_DAY_COUNT; dayIndex++) {
			await sendGroupRequest('PUT', '/assignments', {
				positionId: position.id,
				date: addDaysToDate(today, dayIndex),
				memberId: memberIds[(dayIndex + positionIndex) % memberIds.length],
			});
		}
	}
	const { url } = await sendGroupRequest('GET', '/public-link');
	return { account, groupId, publicUrl: url };
}
