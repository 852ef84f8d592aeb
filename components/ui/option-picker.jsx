import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { CardList } from './card-list';
import { ChoiceRow } from './choice-row';
import { EmptyState } from './empty-state';
import { PickerRow } from './picker-row';
import { Sheet } from './sheet';
import { TextField } from './text-field';

const MIN_SEARCHABLE_COUNT = 13;

function filterOptions(options, searchText) {
	const searchTerm = searchText.trim().toLowerCase();
	return options.filter(({ label, description = '' }) =>
		`${label} ${description}`.toLowerCase().includes(searchTerm),
	);
}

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
			{isSearchable && (
				<View className="px-4 pb-1">
					<TextField
						aria-label="Search"
						placeholder="Search"
						autoCorrect={false}
						value={searchText}
						onChange={setSearchText}
					/>
				</View>
			)}
			<CardList
				sections={[{ data: filterOptions(options, searchText) }]}
				keyExtractor={(option) => String(option.value)}
				renderRow={renderOption}
				empty={<EmptyState icon={SearchX} title="No matches" message="Try another spelling." />}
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
