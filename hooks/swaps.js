export function useSwapActionCount() {
	return 0;
}
