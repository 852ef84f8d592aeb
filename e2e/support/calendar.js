import { createAccount, createGroup } from './accounts';
import { addMonthsToMonth, formatDate } from '../../lib/dates';

const SWIPE_STEP_COUNT = 10;

/** Returns the month `offset` months from now in America/Chicago, the tests' time zone. */
export function getRelativeMonth(offset = 0) {
	const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });
	return addMonthsToMonth(today.slice(0, 7), offset);
}

/** Returns `{ account, group, groupId }` for a new group that Amara Okafor owns. */
export async function createOwnedGroup(fields) {
	const account = await createAccount('Amara Okafor');
	const group = await createGroup(account, fields);
	return { account, group, groupId: group.id };
}

export const assignDay = ({ account, group }, date, memberId, positionId = group.positions[0].id) =>
	account.sendRequest('PUT', `/groups/${group.id}/assignments`, { positionId, date, memberId });

export const completeMonth = ({ account, group }, month) =>
	account.sendRequest('POST', `/groups/${group.id}/months/${month}/complete`);

/** The cell's accessible name continues with the day's holidays, assignees and conflicts. */
export const getDayCell = (page, date) =>
	page.getByRole('button', { name: new RegExp(`^${formatDate(date, 'EEEE, MMMM d')},`) });

/** Drags one finger horizontally across the middle of the screen. */
export async function swipeHorizontally(page, startX, endX) {
	const session = await page.context().newCDPSession(page);
	const y = page.viewportSize().height / 2;
	const dispatchTouch = (type, touchPoints) =>
		session.send('Input.dispatchTouchEvent', { type, touchPoints });
	await dispatchTouch('touchStart', [{ x: startX, y }]);
	for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
		const x = startX + ((endX - startX) * step) / SWIPE_STEP_COUNT;
		await dispatchTouch('touchMove', [{ x, y }]);
	}
	await dispatchTouch('touchEnd', []);
}
