import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 600;

/** Returns `value` once it has stayed the same for DEBOUNCE_DELAY_MS, and until then its predecessor. */
export function useDebouncedValue(value) {
	const [debouncedValue, setDebouncedValue] = useState(value);
	useEffect(() => {
		const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
		return () => clearTimeout(timeout);
	}, [value]);
	return debouncedValue;
}
