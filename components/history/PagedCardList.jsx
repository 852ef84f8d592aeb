import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';

/** A CardList that fetches the next page of the infinite `query` near its end. */
export default function PagedCardList({ query, ...props }) {
	const canFetchAutomatically = query.hasNextPage && !query.isFetching && !query.isError;
	const nextPageButton = (
		<Button
			label={query.isFetchNextPageError ? 'More didn’t load. Try again' : 'Show more'}
			variant="link"
			requiresNetwork
			isLoading={query.isFetchingNextPage}
			onPress={() => query.fetchNextPage()}
		/>
	);
	return (
		<CardList
			footer={query.hasNextPage ? nextPageButton : null}
			onEndReached={() => canFetchAutomatically && query.fetchNextPage()}
			onEndReachedThreshold={1}
			{...props}
		/>
	);
}
