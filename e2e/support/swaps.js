import { createOwnedGroup } from './groups';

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
		decideSwap: (member, swap, action) =>
			member.account.sendRequest('POST', `${path}/${swap.id}/${action}`),
	};
}
