import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { TextField } from './text-field';

export const MIN_SEARCHABLE_COUNT = 13;

export const matchesSearch = (text, searchText) =>
	text.toLowerCase().includes(searchText.trim().toLowerCase());

export const filterOptions = (options, searchText) =>
	options.filter(({ label, description }) =>
		matchesSearch(`${label} ${description || ''}`, searchText),
	);

export function SearchField({ value, onChange }) {
	return (
		<View className="justify-center px-4 py-1">
			<TextField
				aria-label="Search"
				placeholder="Search"
				autoCorrect={false}
				enterKeyHint="search"
				className="pl-10"
				value={value}
				onChange={onChange}
			/>
			<View className="pointer-events-none absolute left-7">
				<Icon as={Search} color="muted" size={18} />
			</View>
		</View>
	);
}

export function NoMatchesState() {
	return <EmptyState icon={SearchX} title="No matches" message="Try another spelling." />;
}
