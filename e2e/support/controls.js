/** Taps the last match in `scope`, which is that of the topmost sheet or dialog. */
export const tapButton = (scope, name) => scope.getByRole('button', { name }).last().tap();

/** Opens the menu of the row titled `rowTitle` and taps `actionLabel`. */
export async function selectRowAction(page, rowTitle, actionLabel) {
	await tapButton(page, `Actions for ${rowTitle}`);
	await tapButton(page.getByRole('alertdialog'), actionLabel);
}

/** Pages the open date picker forward by one month and taps each of `days`. */
export async function pickNextMonthDays(page, ...days) {
	const sheet = page.getByRole('dialog').last();
	await tapButton(sheet, 'Next month');
	for (const day of days) {
		await sheet.getByRole('checkbox', { name: new RegExp(` ${day}, `) }).tap();
	}
}
