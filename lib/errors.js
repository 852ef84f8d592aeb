import { ERROR_MESSAGES } from '@/constants/errorMessages';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

/** Returns the user's wording of `error.code`. */
export function formatApiError(error) {
	const message = ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
	return typeof message === 'function' ? message(error.parameters) : message;
}
