import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, test } from '../support/app';
import { tapButton } from '../support/controls';
import { createScheduledGroup } from '../support/publicPage';

test('an operator without a group makes a board from a public link', async ({ page }) => {
	const { publicUrl } = await createScheduledGroup(['Carmen Ruiz', 'Ben Lindqvist']);
	await openApp(page, { account: await createAccount('Olive Park') }, '/groups');

	await tapButton(page, 'Hospital boards');
	await tapButton(page, 'Create a board');
	await page.getByLabel('Board name').fill('Riverside Hospital');
	await page.getByLabel('Public links').fill(publicUrl);
	await tapButton(page, 'Save');
	await page.goto(`http://${await page.getByRole('button', { name: /\/boards\// }).innerText()}`);

	await expect(page.locator('section')).toContainText(/Carmen Ruiz[^]+Next: Ben Lindqvist/);
});
