import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMember } from '@/dev/testing/groups';
import { renderScreen } from '@/dev/testing/rendering';
import { buildAssignedDays, createCalendarApi } from '@/dev/testing/schedules';
import { choices$ } from '@/state/choices';

import SummaryCard from '../SummaryCard';

const BANNER_TEXT = /^Set up your group · /;
const NEW_GROUP = buildGroup({
	members: [buildMember('Amara Okafor'), buildMember('Ben Lindqvist', { hasAccount: false })],
});
const DAYS = buildAssignedDays({ '2027-11-09': 'ben' });

const renderSummary = (group, days) =>
	renderScreen(<SummaryCard />, { api: createCalendarApi({ days }), group });

beforeEach(() => choices$.setupProgressByGroup.set({}));

it('starts in a group that has no calls and no other account', async () => {
	await renderSummary(NEW_GROUP);

	expect(await screen.findByText('Set up your group · 1 of 4 done')).toBeOnTheScreen();
});

it('does not start in a group that has calls', async () => {
	await renderSummary(NEW_GROUP, DAYS);

	await screen.findByText('On call now');

	expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('ends when the last step opens the QR code', async () => {
	choices$.setupProgressByGroup.set({ cardiology: { hasCalls: false } });
	await renderSummary(buildGroup(), DAYS);
	fireEvent.press(await screen.findByText('Set up your group · 3 of 4 done'));

	fireEvent.press(await screen.findByText('Post the QR code'));

	expect(screen).toHavePathname('/more/public-share');
	expect(choices$.setupProgressByGroup.get().cardiology.isFinished).toBe(true);
});

it('ends when the Owner hides it', async () => {
	await renderSummary(NEW_GROUP);
	fireEvent.press(await screen.findByText(BANNER_TEXT));

	fireEvent.press(await screen.findByText('Hide this list'));

	expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
