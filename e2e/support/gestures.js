import { expect } from '@playwright/test';

const MOVE_STEP_COUNT = 20;
const ACTIVATION_TIMEOUT_MS = 4000;

/** Puts one finger on the point `start`. Playwright itself can only tap. */
async function startTouch(page, start) {
	const session = await page.context().newCDPSession(page);
	const dispatchTouch = (type, ...touchPoints) =>
		session.send('Input.dispatchTouchEvent', { type, touchPoints });

	async function moveTouch(end) {
		for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
			await dispatchTouch('touchMove', {
				x: start.x + ((end.x - start.x) * step) / MOVE_STEP_COUNT,
				y: start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT,
			});
		}
	}

	await dispatchTouch('touchStart', start);
	return { moveTouch, endTouch: () => dispatchTouch('touchEnd') };
}

/** Drags one finger horizontally across the middle of the screen. */
export async function swipeHorizontally(page, startX, endX) {
	const y = page.viewportSize().height / 2;
	const { moveTouch, endTouch } = await startTouch(page, { x: startX, y });
	await moveTouch({ x: endX, y });
	await endTouch();
}

async function getHandleCenter(page, weekdayName) {
	const { x, y, width, height } = await page
		.getByTestId(`drag-handle-${weekdayName}`)
		.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a weekday of an unranked list onto another, and returns the function that releases it. */
export async function dragWeekday(page, weekdayName, targetWeekdayName) {
	await page.getByTestId(`drag-handle-${weekdayName}`).tap({ trial: true });
	let touch;
	// The list ignores a touch until it has measured its rows, which nothing on the page shows.
	await expect(async () => {
		await touch?.endTouch();
		touch = await startTouch(page, await getHandleCenter(page, weekdayName));
		// The rows show their ranks once the drag is active.
		const rankedRow = page.getByRole('button', { name: `${weekdayName}, choice` });
		await expect(rankedRow).toBeVisible({ timeout: ACTIVATION_TIMEOUT_MS });
	}).toPass({ timeout: 5 * ACTIVATION_TIMEOUT_MS });
	await touch.moveTouch(await getHandleCenter(page, targetWeekdayName));
	return touch.endTouch;
}
