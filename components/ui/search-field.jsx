import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { EmptyState } from './empty-state';
import { TextField } from './text-field';

export const MIN_SEARCHABLE_COUNT = 13;

export const matchesSearch = (text, searchText) =>
	text.toLowerCase().includes(searchText.trim().toLowerCase());

export function SearchField({ value, onChange }) {
	return (
		<View className="px-4 pb-1">
			<TextField
				aria-label="Search"
				placeholder="Search"
				autoCorrect={false}
				enterKeyHint="search"
				value={value}
				onChange={onChange}
			/>
		</View>
	);
}

export function NoMatchesState() {
	return <EmptyState icon={SearchX} title="No matches" message="Try another spelling." />;
}
