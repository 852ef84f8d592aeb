import { buildMessageRows, formatMessageDay } from '../messageRows';

// Instants without an offset are in the phone's time zone.
const OLDER_MESSAGE = { senderMemberId: 'ben', sentAt: '2027-11-08T23:50:00' };

it.each([
	['the same sender within five minutes', 'ben', '2027-11-08T23:55:00', false],
	['the same sender after five minutes', 'ben', '2027-11-08T23:56:00', true],
	['another sender', 'amara', '2027-11-08T23:51:00', true],
])('sets isFirstOfRun for %s', (_, senderMemberId, sentAt, expected) => {
	const [row] = buildMessageRows([{ senderMemberId, sentAt }, OLDER_MESSAGE]);

	expect(row.isFirstOfRun).toBe(expected);
});

it('starts a day at midnight in the time zone of the phone', () => {
	const messages = ['2027-11-09T00:01:00', '2027-11-09T00:00:00', '2027-11-08T23:59:00'].map(
		(sentAt) => ({ senderMemberId: 'ben', sentAt }),
	);

	expect(buildMessageRows(messages).map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});

it.each([
	['2027-11-09T00:00:00', 'Today'],
	['2027-11-08T23:59:00', 'Yesterday'],
	['2027-11-05T12:00:00', 'Friday, Nov 5'],
	['2026-12-31T12:00:00', 'Thu, Dec 31, 2026'],
])('labels the day of %s as %s', (sentAt, expected) => {
	expect(formatMessageDay(sentAt, '2027-11-09')).toBe(expected);
});
