import { addMonthsToMonth } from '../dates';
import { sortMembersByName } from '../memberOrder';
import { formatAmount, formatTallyYear, selectUnit } from '../tallies';
import { joinParts } from '../text';
import { listTallyPositionNames } from './positionExplanations';

// Without points, a call is worth 1 point.
const sumPoints = ({ kept, proposed }) => kept.points + proposed.points;

const selectRowUnit = (rows) => selectUnit(rows.flatMap(({ kept, proposed }) => [kept, proposed]));

function formatYear(year, startMonth) {
	const firstMonth = addMonthsToMonth(`${year}-01`, startMonth - 1);
	const endDate = addMonthsToMonth(firstMonth, 11);
	return formatTallyYear({ year, startDate: `${firstMonth}-01`, endDate });
}

/**
 * Returns `{ heading, rows }` for the tally of `position` in the tally year of `month`. A row is a
 * ProposalTally with its `member` and a `summary` after Apply. A group with one tally, a calendar
 * year and no points has neither a heading nor summaries.
 */
export function buildTallyTable(proposal, month, position, currentGroup) {
	const isInYear = ({ year }) => year === month.tallyYear;
	const yearTallies = proposal.tallies.filter(isInYear);
	const tallies = yearTallies.filter(({ positionId }) => positionId === position?.tallyId);
	const totals = proposal.totals.filter(isInYear);
	const hasOtherTallies = yearTallies.length > tallies.length;
	const [unit, totalUnit] = [tallies, totals].map(selectRowUnit);

	function formatSummary(tally) {
		const total = hasOtherTallies && totals.find(({ memberId }) => memberId === tally.memberId);
		return joinParts(
			unit === 'point' &&
				`${formatAmount(sumPoints(tally), unit)}, fair share ${Number(tally.fairShare.toFixed(1))}`,
			total && `${formatAmount(sumPoints(total), totalUnit)} in all positions`,
		);
	}

	const members = sortMembersByName(
		tallies.map(({ memberId }) => currentGroup.getMember(memberId)),
	);
	const { tallyStartMonth } = currentGroup.group;
	return {
		heading: joinParts(
			month.positions.length > 1 &&
				listTallyPositionNames(month, position, currentGroup).join(' + '),
			(tallyStartMonth !== 1 || proposal.months.length > 1) &&
				formatYear(month.tallyYear, tallyStartMonth),
		),
		rows: members.map((member) => {
			const tally = tallies.find(({ memberId }) => memberId === member.id);
			return { ...tally, member, summary: formatSummary(tally) };
		}),
	};
}
