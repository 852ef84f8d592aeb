// The choices of a group's rules.

export const SWAP_APPROVAL_OPTIONS = [
	{
		value: 'by_month_status',
		label: 'Owner once final',
		description: 'Any scheduler in a draft month, only the Owner in a final month',
	},
	{
		value: 'any_editor',
		label: 'Any scheduler',
		description: 'A Schedule Editor or the Owner, in any month',
	},
	{
		value: 'not_required',
		label: 'Not needed',
		description: 'A swap applies as soon as the colleague accepts',
	},
];

export const BALANCE_PERIOD_OPTIONS = [
	{ value: 'month', label: 'Each month', description: 'Everyone gets their share of every month' },
	{
		value: 'year',
		label: 'Over the year',
		description: 'Months can differ. Best when call is taken in weeks or around rotations',
	},
];
