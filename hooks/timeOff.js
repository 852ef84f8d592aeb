export function usePendingTimeOffCount() {
	return 0;
}
