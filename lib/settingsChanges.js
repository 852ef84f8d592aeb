// The wording of changes to a group's settings.
import { formatFullDate, formatMonth, formatTimeOfDay } from './dates';
import { formatPattern } from './patterns';
import { formatCount, formatList } from './text';

const MAX_NAMED_MONTH_COUNT = 3;

const EFFECT_FORMATTERS = {
	call_removed: (count) => `Removes ${formatCount(count, 'assigned call')}`,
	slot_added: (count) => `Adds ${formatCount(count, 'open day')}`,
	hours_changed: (count) => `Changes the hours of ${formatCount(count, 'call')}`,
	block_changed: (count) => `Changes the block of ${formatCount(count, 'call')}`,
	points_changed: (count) => `Changes the points of ${formatCount(count, 'call')}`,
	holiday_added: (count) => `Counts ${formatCount(count, 'more call')} as a holiday`,
	holiday_removed: (count) => `No longer counts ${formatCount(count, 'call')} as a holiday`,
};

const SETTING_LABELS = {
	time_zone: 'time zone',
	shift_start: 'shift start',
	holidays: 'holidays',
	uses_observed_holidays: 'holiday dates',
	shifts: 'hours',
	skips_holidays: 'holiday call',
	blocks: 'blocks',
	points: 'points',
};

export const formatZoneCity = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

export const formatEffect = ({ kind, slotCount }) => EFFECT_FORMATTERS[kind](slotCount);

export const formatEffectDates = ({ firstDate, lastDate }) =>
	[...new Set([firstDate, lastDate])].map(formatFullDate).join(' to ');

export function listPreviewWarnings({ workedCallCount, changesOnCallNow, completeMonths }) {
	const months =
		completeMonths.length > MAX_NAMED_MONTH_COUNT
			? `${completeMonths.length} months`
			: formatList(completeMonths.map(formatMonth));
	const verb = completeMonths.length === 1 ? 'is' : 'are';
	return [
		changesOnCallNow && 'This changes who is on call right now.',
		workedCallCount > 0 && `This rewrites ${formatCount(workedCallCount, 'call')} already worked.`,
		completeMonths.length > 0 && `This affects ${months}, which ${verb} final.`,
	].filter(Boolean);
}

/** Returns "New hours and blocks from Mar 1, 2027". */
export function formatUpcomingChange({ settingNames, effectiveDate }) {
	const labels = settingNames.map((name) => SETTING_LABELS[name]);
	return `New ${formatList(labels)} from ${formatFullDate(effectiveDate)}`;
}

/** Returns the hours that apply until an upcoming change, or null if it leaves them as they are. */
export function formatPreviousHours({ settingNames, previous }, shiftStart) {
	const includesAny = (...names) => names.some((name) => settingNames.includes(name));
	if (includesAny('time_zone', 'shift_start')) {
		const time = formatTimeOfDay(previous.shiftStart);
		return `Until then: ${time}, ${formatZoneCity(previous.timeZone)} time`;
	}
	return includesAny('shifts', 'blocks')
		? `Until then: ${formatPattern(previous, shiftStart)}`
		: null;
}

/** Returns an entry of a record form's `fields` for a setting that is on or off. */
export const describeSwitch = (title) => (isOn) => `“${title}” is now ${isOn ? 'on' : 'off'}`;

/** Returns "Ben Lindqvist was added", for a record form whose list of member ids has changed. */
export function describeMemberChanges(memberIds, previousIds, getMember) {
	const describeDifference = (ids, otherIds, participle) => {
		const names = ids.filter((id) => !otherIds.includes(id)).map((id) => getMember(id).displayName);
		return (
			names.length > 0 && `${formatList(names)} ${names.length > 1 ? 'were' : 'was'} ${participle}`
		);
	};
	const sentences = [
		describeDifference(memberIds, previousIds, 'added'),
		describeDifference(previousIds, memberIds, 'taken off'),
	];
	return sentences.filter(Boolean).join('; ');
}
