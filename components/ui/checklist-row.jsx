import { formatCount } from '@/lib/text';

import { Button } from './button';
import { Callout } from './callout';
import { RowGroup } from './card';
import { CardList } from './card-list';
import { ChoiceRow } from './choice-row';
import { PickerRow } from './picker-row';
import { Sheet } from './sheet';

/** Selects several of `options` (`{ value, label, description, leading }`), each one an `itemNoun`. */
export function ChecklistRow({ title, itemNoun, note, options, errorMessage, value, onChange }) {
	const allLabel = `All ${itemNoun}s`;
	const selectedOptions = options.filter((option) => value.includes(option.value));
	const areAllSelected = selectedOptions.length === options.length;
	const countLabel = formatCount(selectedOptions.length, itemNoun);
	const selectionLabel = selectedOptions.length === 1 ? selectedOptions[0].label : countLabel;

	function renderOption(option) {
		const isSelected = value.includes(option.value);
		return (
			<ChoiceRow
				role="checkbox"
				title={option.label}
				subtitle={option.description}
				leading={option.leading}
				isSelected={isSelected}
				onPress={() =>
					onChange(
						isSelected ? value.filter((item) => item !== option.value) : [...value, option.value],
					)
				}
			/>
		);
	}

	function renderSheet(closeSheet) {
		const header = (
			<>
				{Boolean(note) && <Callout message={note} />}
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						title={allLabel}
						isSelected={areAllSelected}
						onPress={() => onChange(areAllSelected ? [] : options.map((option) => option.value))}
					/>
				</RowGroup>
			</>
		);
		return (
			<Sheet
				title={title}
				subtitle={countLabel}
				isFullHeight
				footer={<Button label="Done" onPress={closeSheet} />}
				onClose={closeSheet}
			>
				<CardList
					header={header}
					sections={[{ data: options }]}
					keyExtractor={(option) => option.value}
					renderRow={renderOption}
				/>
			</Sheet>
		);
	}

	return (
		<PickerRow
			title={title}
			valueLabel={areAllSelected ? allLabel : selectionLabel}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
