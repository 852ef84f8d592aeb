import { useState } from 'react';

import { CardList } from './card-list';
import { ChoiceRow } from './choice-row';
import { PickerRow } from './picker-row';
import { MIN_SEARCHABLE_COUNT, NoMatchesState, SearchField, matchesSearch } from './search-field';
import { Sheet } from './sheet';

const filterOptions = (options, searchText) =>
	options.filter(({ label, description = '' }) =>
		matchesSearch(`${label} ${description}`, searchText),
	);

/** Picks one of `options` (`{ value, label, description, leading }`). A long list has a search field. */
export function OptionPickerSheet({ title, options, value, onChange, onClose }) {
	const [searchText, setSearchText] = useState('');
	const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;

	function renderOption(option) {
		return (
			<ChoiceRow
				title={option.label}
				subtitle={option.description}
				leading={option.leading}
				isSelected={option.value === value}
				onPress={() => {
					onChange(option.value);
					onClose();
				}}
			/>
		);
	}

	return (
		<Sheet title={title} isFullHeight={isSearchable} onClose={onClose}>
			{/* Uncontrolled: an Overlay passes on `value` one render late, which resets the typed text. */}
			{isSearchable && <SearchField onChange={setSearchText} />}
			<CardList
				sections={[{ data: filterOptions(options, searchText) }]}
				keyExtractor={(option) => String(option.value)}
				renderRow={renderOption}
				empty={<NoMatchesState />}
			/>
		</Sheet>
	);
}

export function OptionPickerRow({
	title,
	placeholder = 'Choose',
	errorMessage,
	options,
	value,
	onChange,
}) {
	return (
		<PickerRow
			title={title}
			valueLabel={options.find((option) => option.value === value)?.label ?? placeholder}
			errorMessage={errorMessage}
			renderSheet={(closeSheet) => (
				<OptionPickerSheet
					title={title}
					options={options}
					value={value}
					onChange={onChange}
					onClose={closeSheet}
				/>
			)}
		/>
	);
}
