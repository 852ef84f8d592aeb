import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';
import { WEEKDAYS, getShortDayName } from '@/lib/dayTypes';
import { formatBlock, resolveShifts } from '@/lib/patterns';
import { preventDateBreaks } from '@/lib/text';
import {
	MINUTES_PER_DAY,
	clipToDay,
	formatGaps,
	listGaps,
	listShiftIntervals,
} from '@/lib/weekCoverage';

// The last pattern is solid, so that the day of a pair is lighter than its night.
const PATTERN_CLASSES = ['bg-brand opacity-50', 'bg-brand'];
const OTHER_POSITION_CLASS = 'bg-outline opacity-40';
const GAP_CLASS = 'border border-dashed border-warning bg-warning-surface';
const BLOCK_CLASSES = ['bg-success', 'bg-muted'];
const HOUR_LABELS = ['6 AM', 'Noon', '6 PM'];

const formatPercent = (minuteCount) => `${(100 * minuteCount) / MINUTES_PER_DAY}%`;

const getBlockClass = (index) => BLOCK_CLASSES[index % BLOCK_CLASSES.length];

function AxisText({ className, ...props }) {
	return (
		<Text
			maxFontSizeMultiplier={COMPACT_FONT_SCALE}
			className={['text-xs text-muted', className]}
			{...props}
		/>
	);
}

function DayRow({ dayIndex, layers, blocks }) {
	const day = WEEKDAYS[dayIndex];
	const blockIndex = blocks.findIndex(({ days }) => days.includes(day));
	const blockDays = blocks[blockIndex]?.days;
	const renderBar = ({ start, end }, className) => (
		<View
			key={start}
			className="absolute h-full px-px"
			style={{ left: formatPercent(start), width: formatPercent(end - start) }}
		>
			<View className={mergeClassNames('flex-1 rounded', className)} />
		</View>
	);
	return (
		<View className="h-5 flex-row items-center gap-1.5">
			<AxisText className="w-8">{getShortDayName(day)}</AxisText>
			<View className="h-3.5 flex-1">
				{layers.map(({ intervals, className }, index) => (
					<View key={index} className="absolute inset-0">
						{clipToDay(intervals, dayIndex).map((interval) => renderBar(interval, className))}
					</View>
				))}
			</View>
			<View
				className={mergeClassNames(
					'w-1.5 self-stretch',
					blockDays && getBlockClass(blockIndex),
					blockDays?.[0] === day && 'mt-0.5 rounded-t-full',
					blockDays?.at(-1) === day && 'mb-0.5 rounded-b-full',
				)}
			/>
		</View>
	);
}

function LegendEntry({ label, className }) {
	return (
		<View className="max-w-full flex-row gap-1.5">
			<View className={mergeClassNames('mt-[3px] h-3 w-3 rounded-sm', className)} />
			<Text variant="caption" className="shrink">
				{label}
			</Text>
		</View>
	);
}

/**
 * Draws the hours of `patterns`, which are labelled `names`, over those of `otherPatterns`. It marks
 * the days of each block, and the hours that no pattern covers.
 */
export default function WeekPicture({ patterns, names, otherPatterns, shiftStart }) {
	const buildLayer = ({ shifts }, className) => ({
		intervals: listShiftIntervals(resolveShifts(shifts, shiftStart)),
		className,
	});
	const patternClasses = PATTERN_CLASSES.slice(-patterns.length);
	const ownLayers = patterns.map((pattern, index) => buildLayer(pattern, patternClasses[index]));
	const otherIntervals = otherPatterns.flatMap((pattern) => buildLayer(pattern).intervals);
	const ownIntervals = ownLayers.flatMap(({ intervals }) => intervals);
	const allIntervals = [...ownIntervals, ...otherIntervals];
	const gaps = listGaps(allIntervals);
	// The hours that only other positions cover.
	const remainder = otherIntervals.length > 0 ? listGaps([...ownIntervals, ...gaps]) : [];
	const layers = [
		{ intervals: remainder, className: OTHER_POSITION_CLASS },
		{ intervals: gaps, className: GAP_CLASS },
		...ownLayers,
	];
	const allBlocks = patterns.flatMap(({ blocks }) => blocks);
	const blocks = [...new Map(allBlocks.map((block) => [formatBlock(block), block])).values()];

	return (
		<Card className="gap-2">
			<View aria-hidden>
				<View className="mb-0.5 ml-[38px] mr-3 flex-row justify-center">
					{HOUR_LABELS.map((label) => (
						<AxisText key={label} className="w-1/4 text-center">
							{label}
						</AxisText>
					))}
				</View>
				{WEEKDAYS.map((day, dayIndex) => (
					<DayRow key={day} dayIndex={dayIndex} layers={layers} blocks={blocks} />
				))}
			</View>
			<View accessible className="flex-row flex-wrap gap-x-3 gap-y-1">
				{names.map((name, index) => (
					<LegendEntry key={name} label={name} className={patternClasses[index]} />
				))}
				{remainder.length > 0 && (
					<LegendEntry label="Other positions" className={OTHER_POSITION_CLASS} />
				)}
				{blocks.map((block, index) => (
					<LegendEntry key={index} label={formatBlock(block)} className={getBlockClass(index)} />
				))}
				{gaps.length > 0 && (
					<LegendEntry
						label={preventDateBreaks(`Nobody on call: ${formatGaps(gaps)}`)}
						className={GAP_CLASS}
					/>
				)}
			</View>
		</Card>
	);
}
