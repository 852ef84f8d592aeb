import { expect } from '@playwright/test';

import { createOwnedGroup } from './groups';
import { listSeriousViolations } from './screenshots';
import { addDaysToDate } from '../../lib/dates';

const HOUR_MS = 60 * 60 * 1000;
const LISTED_DAY_COUNT = 15;
const WALL_DISPLAYS = [
	{ width: 1920, height: 1080 },
	{ width: 1080, height: 1920 },
];

/** Returns a zone in which it is about noon, so that no test runs across midnight or hand-off. */
function findMiddayZone() {
	const offsetHours = 12 - new Date().getUTCHours();
	return {
		// The sign of an Etc zone is the opposite of its UTC offset.
		timeZone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
		today: new Date(Date.now() + offsetHours * HOUR_MS).toISOString().slice(0, 10),
	};
}

/** Creates a group in which `names` rotate through every listed day; the first is on call now. */
export async function createScheduledGroup(names, extraPositionNames = []) {
	const { timeZone, today } = findMiddayZone();
	const group = await createOwnedGroup({ colleagueNames: names, timeZone });
	await group.addPositions(extraPositionNames);
	const { positions } = await group.sendRequest('GET', '');
	for (const [positionIndex, position] of positions.entries()) {
		for (let dayIndex = 0; dayIndex < LISTED_DAY_COUNT; dayIndex += 1) {
			const memberId = group.colleagueIds[(dayIndex + positionIndex) % names.length];
			await group.assignDay(addDaysToDate(today, dayIndex), memberId, position.id);
		}
	}
	const { url } = await group.sendRequest('GET', '/public-link');
	return { ...group, today, timeZone, publicUrl: url };
}

/** Saves the page on a landscape and a portrait display, neither of which can be scrolled. */
export async function captureWallDisplays(page, name) {
	for (const viewport of WALL_DISPLAYS) {
		await page.setViewportSize(viewport);
		await page.screenshot({ path: `screenshots/${name}.light.${viewport.width}.png` });
		expect.soft(await listSeriousViolations(page)).toEqual([]);
		const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight);
		expect
			.soft(pageHeight, `${name}, width=${viewport.width}`)
			.toBeLessThanOrEqual(viewport.height);
	}
}
