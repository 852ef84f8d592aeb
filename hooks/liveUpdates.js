export function useLiveUpdates() {}
