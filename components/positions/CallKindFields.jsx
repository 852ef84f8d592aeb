import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { OptionPickerRow } from '@/components/ui/option-picker';
import {
	CALL_KINDS,
	CUSTOM_KIND,
	detectCallKind,
	listCopiedKinds,
	listPositionNames,
	storePattern,
} from '@/lib/callKinds';

import PatternEditor from './PatternEditor';
import WeekPicture from './WeekPicture';

/**
 * Asks "How do you take call?". `value` has one pattern, or two for day and night, which
 * `allowsPair` offers. Call by the day shows no editor unless `showsDailyEditor` is set.
 */
export default function CallKindFields({
	shiftStart,
	otherPositions = [],
	allowsPair = false,
	showsDailyEditor = false,
	value,
	onChange,
}) {
	const [isCustom, setIsCustom] = useState(false);
	const kind = isCustom ? CUSTOM_KIND : detectCallKind(value);
	const isPair = value.length > 1;
	const names = isPair ? listPositionNames(value) : ['On call'];
	const kinds = [
		...listCopiedKinds(otherPositions, shiftStart),
		...CALL_KINDS.filter(({ patterns = [] }) => allowsPair || patterns.length < 2),
	];

	function selectKind(newKind) {
		setIsCustom(newKind === CUSTOM_KIND);
		if (newKind !== kind) {
			onChange(kinds.find((item) => item.value === newKind).patterns ?? [value[0]]);
		}
	}

	const renderEditor = (pattern, index) => (
		<PatternEditor
			key={names[index]}
			title={isPair && names[index]}
			shiftStart={shiftStart}
			value={pattern}
			onChange={(newPattern) => onChange(storePattern(value, index, newPattern))}
		/>
	);

	return (
		<>
			<RowGroup>
				<OptionPickerRow
					title="How do you take call?"
					options={kinds}
					value={kind}
					onChange={selectKind}
				/>
			</RowGroup>
			{(kind !== 'daily' || showsDailyEditor) && (
				<>
					<WeekPicture
						patterns={value}
						names={names}
						otherPatterns={otherPositions}
						shiftStart={shiftStart}
					/>
					{value.map(renderEditor)}
				</>
			)}
		</>
	);
}
