export const getContinueButton = (page) =>
	page.getByRole('button', { name: 'Continue with Microsoft organization account' });

export async function signInThroughApp(page, email) {
	await getContinueButton(page).tap();
	await page.getByLabel('Any other address').fill(email);
	await page.getByRole('button', { name: 'Sign in' }).tap();
}
