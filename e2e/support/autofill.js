import { expect } from '@playwright/test';

import { openApp } from './app';
import { NEXT_YEAR } from './dates';

export const NEXT_NOVEMBER = `${NEXT_YEAR}-11`;

export async function startAutofill(page, group, month = NEXT_NOVEMBER) {
	await openApp(page, group, `/?month=${month}`);
	await page.getByRole('button', { name: 'Auto-fill month' }).tap();
}

export const waitForPreview = (page) => expect(page.getByText(/^Preview · /)).toBeVisible();

export async function selectMonthCount(page, monthCount) {
	await page.getByRole('button', { name: 'Months to fill' }).tap();
	await page.getByText(`${monthCount} months`, { exact: true }).tap();
}
