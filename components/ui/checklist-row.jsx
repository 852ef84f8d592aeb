import { useState } from 'react';

import { formatCount } from '@/lib/text';

import { Button } from './button';
import { Callout } from './callout';
import { RowGroup } from './card';
import { CardList } from './card-list';
import { ChoiceRow } from './choice-row';
import { PickerRow } from './picker-row';
import { MIN_SEARCHABLE_COUNT, NoMatchesState, SearchField, filterOptions } from './search-field';
import { Sheet } from './sheet';

function ChecklistSheet({ title, subtitle, header, options, value, onChange, onClose }) {
	const [searchText, setSearchText] = useState('');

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

	return (
		<Sheet
			title={title}
			subtitle={subtitle}
			isFullHeight
			footer={<Button label="Done" onPress={onClose} />}
			onClose={onClose}
		>
			{options.length >= MIN_SEARCHABLE_COUNT && <SearchField onChange={setSearchText} />}
			<CardList
				header={searchText ? null : header}
				sections={[{ data: filterOptions(options, searchText) }]}
				keyExtractor={(option) => option.value}
				renderRow={renderOption}
				empty={<NoMatchesState />}
			/>
		</Sheet>
	);
}

/** Selects several of `options` (`{ value, label, description, leading }`), each one an `itemNoun`. */
export function ChecklistRow({ title, itemNoun, note, options, errorMessage, value, onChange }) {
	const allLabel = `All ${itemNoun}s`;
	const selectedOptions = options.filter((option) => value.includes(option.value));
	const areAllSelected = selectedOptions.length === options.length;
	const countLabel = formatCount(selectedOptions.length, itemNoun);
	const selectionLabel = selectedOptions.length === 1 ? selectedOptions[0].label : countLabel;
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
		<PickerRow
			title={title}
			valueLabel={areAllSelected ? allLabel : selectionLabel}
			errorMessage={errorMessage}
			renderSheet={(closeSheet) => (
				<ChecklistSheet
					title={title}
					subtitle={countLabel}
					header={header}
					options={options}
					value={value}
					onChange={onChange}
					onClose={closeSheet}
				/>
			)}
		/>
	);
}
