import { expect } from '@playwright/test';

const MOVE_STEP_COUNT = 20;

async function getHandleCenter(page, weekdayName) {
	const { x, y, width, height } = await page
		.getByTestId(`drag-handle-${weekdayName}`)
		.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Drags a weekday of an unranked list onto another with touch events, and returns the function that
 * releases it.
 */
export async function dragWeekday(page, weekdayName, targetWeekdayName) {
	await page.getByTestId(`drag-handle-${weekdayName}`).tap({ trial: true });
	const start = await getHandleCenter(page, weekdayName);
	const end = await getHandleCenter(page, targetWeekdayName);
	const session = await page.context().newCDPSession(page);
	const dispatchTouch = (type, ...touchPoints) =>
		session.send('Input.dispatchTouchEvent', { type, touchPoints });

	await dispatchTouch('touchStart', start);
	// The rows show their ranks once the drag is active.
	await expect(page.getByRole('button', { name: `${weekdayName}, choice` })).toBeVisible();
	for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
		await dispatchTouch('touchMove', {
			...start,
			y: start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT,
		});
	}
	return () => dispatchTouch('touchEnd');
}
