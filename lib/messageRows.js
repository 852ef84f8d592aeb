import { countDaysBetween, formatDate } from './dates';

const MAX_RUN_GAP_MS = 5 * 60 * 1000;

const isSameDay = (first, second) =>
	new Date(first.sentAt).toDateString() === new Date(second.sentAt).toDateString();

function isSameRun(older, newer) {
	return (
		Boolean(older && newer) &&
		older.senderMemberId === newer.senderMemberId &&
		isSameDay(older, newer) &&
		new Date(newer.sentAt) - new Date(older.sentAt) <= MAX_RUN_GAP_MS
	);
}

/**
 * Returns the layout of `messages`, which are newest first. A run is one sender's consecutive
 * messages, which share a name, an avatar and a time. Days are those of the phone's time zone.
 */
export function buildMessageRows(messages) {
	return messages.map((message, index) => {
		const [newer, older] = [messages[index - 1], messages[index + 1]];
		return {
			message,
			isFirstOfDay: !older || !isSameDay(older, message),
			isFirstOfRun: !isSameRun(older, message),
			isLastOfRun: !isSameRun(message, newer),
		};
	});
}

export function formatMessageDay(sentAt, today) {
	const relativeLabel = ['Today', 'Yesterday'][countDaysBetween(sentAt, today)];
	const isCurrentYear = today.startsWith(formatDate(sentAt, 'yyyy'));
	return relativeLabel ?? formatDate(sentAt, isCurrentYear ? 'EEEE, MMM d' : 'EEE, MMM d, yyyy');
}
