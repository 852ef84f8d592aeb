import { getDateFromToday } from './dates';
import { createOwnedGroup } from './groups';
import { getMonthOfDate } from '../../lib/dates';

/** Extends `createOwnedGroup` with two View Only members who have signed in. */
export async function createSwapGroup(options) {
	const group = await createOwnedGroup(options);
	const path = `/groups/${group.groupId}/swaps`;
	const buildCall = (date) =>
		date && { positionId: group.positionId, startDate: date, endDate: date };
	return {
		...group,
		owner: { account: group.account, groupId: group.groupId, memberId: group.memberId },
		ben: await group.addSignedInMember('Ben Lindqvist'),
		carmen: await group.addSignedInMember('Carmen Ruiz'),
		createSwap: (requester, date, recipient, returnDate) =>
			requester.account.sendRequest('POST', path, {
				call: buildCall(date),
				recipientMemberId: recipient?.memberId,
				returnCall: buildCall(returnDate),
			}),
		setPattern: (fields) =>
			group.sendRequest('PUT', `/positions/${group.positionId}`, { name: 'Primary', ...fields }),
		assignCover: (date, member, hours) =>
			group.sendRequest('POST', '/covers', {
				positionId: group.positionId,
				date,
				memberId: member.memberId,
				...hours,
			}),
		/** Assigns both dates whose shift can be running, and completes their months. */
		async assignRunningShift(member) {
			const dates = [-1, 0].map(getDateFromToday);
			for (const date of dates) {
				await group.assignDay(date, member.memberId);
			}
			for (const month of new Set(dates.map(getMonthOfDate))) {
				await group.completeMonth(month);
			}
		},
		decideSwap: (member, swap, action) =>
			member.account.sendRequest('POST', `${path}/${swap.id}/${action}`),
	};
}
