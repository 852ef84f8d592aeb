import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { CardList } from './card-list';
import { ChoiceRow } from './choice-row';
import { Icon } from './icon';
import { PickerRow } from './picker-row';
import { MIN_SEARCHABLE_COUNT, NoMatchesState, SearchField, filterOptions } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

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

/** A link that shows the selected option and opens an OptionPickerSheet with `pickerProps`. */
export function OptionPickerButton({ disabled, className, ...pickerProps }) {
	const [isOpen, setIsOpen] = useState(false);
	const { title, options, value } = pickerProps;
	const { label } = options.find((option) => option.value === value);
	return (
		<>
			<Pressable
				role="button"
				aria-label={`${title}: ${label}`}
				disabled={disabled}
				className={mergeClassNames(
					'min-h-11 flex-row items-center gap-1 active:opacity-60',
					className,
				)}
				onPress={() => setIsOpen(true)}
			>
				<Text numberOfLines={1} className="shrink font-medium text-md text-tint">
					{label}
				</Text>
				<Icon as={ChevronDown} color="tint" size={16} strokeWidth={2.2} />
			</Pressable>
			{isOpen && <OptionPickerSheet {...pickerProps} onClose={() => setIsOpen(false)} />}
		</>
	);
}
