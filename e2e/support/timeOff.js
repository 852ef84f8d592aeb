/** The year in the time zone of the test groups. */
export const CURRENT_YEAR = Number(
	new Date().toLocaleDateString('en-US', { year: 'numeric', timeZone: 'America/Chicago' }),
);
export const NEXT_YEAR = CURRENT_YEAR + 1;

/** Pages the open date picker forward by one month and taps each of `days`. */
export async function pickNextMonthDays(page, ...days) {
	const sheet = page.getByRole('dialog').last();
	await sheet.getByRole('button', { name: 'Next month' }).tap();
	for (const day of days) {
		await sheet.getByRole('checkbox', { name: new RegExp(` ${day}, `) }).tap();
	}
}
