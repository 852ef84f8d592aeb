import { createAccount, createGroup } from './accounts';
import { addSignedInMember } from './members';
import { addDaysToDate } from '../../lib/dates';

/** Returns the date `dayCount` days from today in the time zone of the test groups. */
export const getDateFromToday = (dayCount) =>
	addDaysToDate(new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' }), dayCount);

/** Creates a group with an Owner and two View Only members, each as `{ account, memberId }`. */
export async function createSwapGroup() {
	const account = await createAccount('Amara Okafor');
	const { id, viewerMemberId, positions } = await createGroup(account);
	const path = `/groups/${id}`;
	const positionId = positions[0].id;
	const buildCall = (date) => date && { positionId, startDate: date, endDate: date };
	return {
		groupId: id,
		owner: { account, memberId: viewerMemberId },
		ben: await addSignedInMember(account, id, 'Ben Lindqvist'),
		carmen: await addSignedInMember(account, id, 'Carmen Ruiz'),
		sendOwnerRequest: (method, subpath, body) => account.sendRequest(method, path + subpath, body),
		assignDay: (date, { memberId }) =>
			account.sendRequest('PUT', `${path}/assignments`, { positionId, date, memberId }),
		createSwap: (requester, date, recipient, returnDate) =>
			requester.account.sendRequest('POST', `${path}/swaps`, {
				call: buildCall(date),
				recipientMemberId: recipient?.memberId,
				returnCall: buildCall(returnDate),
			}),
		decideSwap: (member, swap, action) =>
			member.account.sendRequest('POST', `${path}/swaps/${swap.id}/${action}`),
	};
}
