// The controls that a daily group with one position sees outside Group settings. Before you add a
// name to a list, see "Rules" in LOOK.md.
import { fireEvent, screen } from '@testing-library/react-native';

import CalendarScreen from '@/components/calendar/CalendarScreen';
import ExportScreen from '@/components/exports/ExportScreen';
import GroupPickerScreen from '@/components/groups/GroupPickerScreen';
import HistoryScreen from '@/components/history/HistoryScreen';
import MembersScreen from '@/components/members/MembersScreen';
import MessagesScreen from '@/components/messages/MessagesScreen';
import MoreMenuScreen from '@/components/more/MoreMenuScreen';
import MyScheduleScreen from '@/components/my-schedule/MyScheduleScreen';
import PreferencesScreen from '@/components/preferences/PreferencesScreen';
import PublicShareScreen from '@/components/public-share/PublicShareScreen';
import AccountSettingsScreen from '@/components/settings/AccountSettingsScreen';
import SwapsScreen from '@/components/swaps/SwapsScreen';
import TalliesScreen from '@/components/tallies/TalliesScreen';
import TimeOffScreen from '@/components/time-off/TimeOffScreen';
import { listControlNames } from '@/dev/testing/controls';
import { createDailyGroupApi } from '@/dev/testing/dailyGroup';
import { buildGroup, buildViewOnlyGroup } from '@/dev/testing/groups';
import { advanceTime, renderScreen } from '@/dev/testing/rendering';
import { selectCalendarView } from '@/hooks/calendarPeriod';

// Matches the controls that repeat for each day of a month or week, and for each member.
const REPEATED_NAME_PATTERN = /day, |Okafor|Lindqvist|Ruiz/;
// Fake time in which every query of a screen resolves.
const LOAD_DURATION_MS = 1000;

const CALENDAR_NAMES = ['Cardiology, switch group', 'Month', 'Week', 'On call now'];
const MONTH_NAMES = [...CALENDAR_NAMES, 'November 2027', 'Previous month', 'Next month'];
const WEEK_NAMES = [...CALENDAR_NAMES, 'Nov 7 – 13', 'Previous week', 'Next week'];
const PUBLIC_SHARE_NAMES = [
	'Back',
	'evencall.test/public/code',
	'Share',
	'Save image',
	'Hospital boards',
];

/** Each case is `[title, Screen, names of the controls to press, expected names]`. */
const OWNER_CASES = [
	['the month', CalendarScreen, [], [...MONTH_NAMES, 'Auto-fill month', 'Mark complete']],
	['the week', CalendarScreen, ['Week'], [...WEEK_NAMES, 'Swap Wed, Nov 10', 'Swap Sat, Nov 13']],
	['the Day Sheet', CalendarScreen, [/November 17/], ['Close', 'Save', 'Leave this day open']],
	[
		'the preview',
		CalendarScreen,
		['Auto-fill month'],
		['Close', 'Replace all', 'Months to fill: 1 month', 'Discard', 'Apply'],
	],
	['My schedule', MyScheduleScreen, [], ['Add to your calendar', 'Sat']],
	['a call’s sheet', MyScheduleScreen, [/13/], ['Close', 'Get cover', 'Offer to everyone']],
	['Tallies', TalliesScreen, [], ['Export tallies', 'Previous year', 'Next year']],
	['Messages', MessagesScreen, [], ['Cardiology, switch group', 'Message', 'Send']],
	[
		'More',
		MoreMenuScreen,
		[],
		[
			'Time Out',
			'Swaps',
			'Preferences',
			'Members',
			'Public schedule',
			'History',
			'Print and export',
			'Import a schedule',
			'Group settings',
			'All groups',
			'Settings',
		],
	],
	[
		'Time Out',
		TimeOffScreen,
		[],
		['Back', 'Actions for Time Out', 'Mine', 'Everyone', 'Period: Upcoming', 'Add time out'],
	],
	[
		'the Time Out form',
		TimeOffScreen,
		['Add time out'],
		['Close', 'Save', 'Member', 'Type', 'Previous month', 'Next month', 'Note (optional)'],
	],
	['Swaps', SwapsScreen, [], ['Back', 'Open My schedule']],
	['Preferences', PreferencesScreen, [], ['Back', 'Save', 'Member', 'Use this order']],
	['Members', MembersScreen, [], ['Back', 'Add colleagues']],
	[
		'a member’s menu',
		MembersScreen,
		['Actions for Ben Lindqvist'],
		['Edit details', 'Call share', 'Change role', 'Make Owner', 'Remove from group', 'Cancel'],
	],
	['Public schedule', PublicShareScreen, [], [...PUBLIC_SHARE_NAMES, 'Call-in line', 'Regenerate']],
	['History', HistoryScreen, [], ['Back', 'Open Calendar']],
	[
		'Print and export',
		ExportScreen,
		[],
		[
			'Back',
			'Add to your calendar',
			'Month on one page',
			'QR code poster',
			'Spreadsheet',
			'Call report',
		],
	],
	[
		'Settings',
		AccountSettingsScreen,
		[],
		[
			'Back',
			'Sign out',
			'Sign out on all phones',
			'Notify me about',
			'Also by e-mail',
			'Remind me',
			'Reminder time',
			'Automatic',
			'Light',
			'Dark',
			'Request data deletion',
		],
	],
	[
		'the group picker',
		GroupPickerScreen,
		[],
		['Settings', 'My schedule (all groups)', 'Cardiology', 'Create group'],
	],
	[
		'Create group',
		GroupPickerScreen,
		['Create group'],
		[
			'Close',
			'Save',
			'Group name',
			'Site (optional)',
			'How do you take call?',
			'Time zone',
			'Shift start',
			'Decrease Most call days in a row',
			'Increase Most call days in a row',
			'Holidays',
			'Takes call?',
		],
	],
];
const VIEW_ONLY_CASES = [
	['the month', CalendarScreen, [], MONTH_NAMES],
	['the week', CalendarScreen, ['Week'], [...WEEK_NAMES, 'Swap Thu, Nov 11']],
	[
		'Time Out',
		TimeOffScreen,
		[],
		['Back', 'Mine', 'Everyone', 'Period: Upcoming', 'Request time out'],
	],
	['Public schedule', PublicShareScreen, [], PUBLIC_SHARE_NAMES],
];

describe.each([
	['the Owner', buildGroup(), OWNER_CASES],
	['View Only', buildViewOnlyGroup(), VIEW_ONLY_CASES],
])('for %s', (_role, group, cases) => {
	it.each(cases)(
		'%s has only the listed controls',
		async (_title, Screen, pressedNames, expected) => {
			selectCalendarView('month');
			await renderScreen(<Screen />, { group, api: createDailyGroupApi(group) });
			await advanceTime(LOAD_DURATION_MS);

			for (const name of pressedNames) {
				fireEvent.press(screen.getByRole(/button|radio/, { name }));
				await advanceTime(LOAD_DURATION_MS);
			}

			expect(screen.queryByRole('progressbar')).toBeNull();
			expect(listControlNames().filter((name) => !REPEATED_NAME_PATTERN.test(name))).toEqual(
				expected,
			);
		},
	);
});
