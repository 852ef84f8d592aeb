import { expect } from '@playwright/test';

import { tapButton } from './controls';

export async function selectCallKind(page, label) {
	await tapButton(page, 'How do you take call?');
	await page.getByRole('radio', { name: new RegExp(`^${label}`) }).tap();
}

export async function toggleDays(page, ...dayNames) {
	for (const name of dayNames) {
		await page.getByRole('checkbox', { name }).tap();
	}
}

/** Sets the row `title` of the open Hours sheet to a whole hour, such as "5 PM". */
export async function setShiftHours(page, title, hourLabel) {
	const hourButton = page.getByRole('radio', { name: hourLabel, exact: true });
	await tapButton(page, new RegExp(`^${title}`));
	await hourButton.tap();
	await tapButton(page, 'Done');
	await expect(hourButton).toHaveCount(0);
}
