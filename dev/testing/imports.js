// The responses of an import of 61 days for one member.
const DATES = { startDate: '2026-11-01', endDate: '2026-12-31' };
export const OPTIONS = { dateOrder: 'month_first', year: null, sheets: [] };
const SHEET = {
	sheetIndex: 0,
	name: '',
	layout: 'list',
	entryCount: 61,
	needsMonth: false,
	columns: [{ columnIndex: 1, letter: 'B', samples: ['Status'], role: 'ignore' }],
	firstRows: [
		{
			rowNumber: 2,
			cells: [{ text: '11/1/26', use: 'date' }],
			entries: [{ date: '2026-11-01', task: '', name: 'Lund' }],
			entryCount: 1,
		},
	],
};
export const PENDING_UPLOAD = {
	id: 'upload',
	status: 'pending',
	progressPercent: 0,
	options: OPTIONS,
	startDate: null,
	endDate: null,
	rowCount: 0,
	dateOrder: 'month_first',
	isDateOrderAmbiguous: false,
	skippedSheetNames: [],
	needsYear: false,
	year: null,
	sheets: [],
	problems: [],
	problemCount: 0,
	unused: [],
};
export const READING = {
	...PENDING_UPLOAD,
	...DATES,
	status: 'ready',
	progressPercent: 100,
	rowCount: 61,
	sheets: [SHEET],
};
export const RESULT = {
	changeSetId: 7,
	writeCount: 61,
	timeOffCount: 0,
	newMemberCount: 0,
	...DATES,
};
export const TASK = {
	taskIndex: 0,
	name: null,
	rowCount: 61,
	positionId: 'primary',
	timeOffType: null,
	shifts: [],
};
export const MATCHED_NAME = {
	nameIndex: 0,
	name: 'Lund',
	rowCount: 61,
	action: 'match',
	memberId: 'ben',
	candidateMemberIds: [],
	isUnknown: false,
	newDisplayName: 'Lund',
};
export const PREVIEW = {
	tasks: [TASK],
	names: [MATCHED_NAME],
	newMembers: [],
	newPositions: [],
	additions: [],
	additionCount: 61,
	overwrites: [],
	overwriteCount: 0,
	duplicates: [],
	duplicateCount: 0,
	timeOff: [],
	timeOffCount: 0,
	conflicts: [],
	conflictCount: 0,
	openSlots: [],
	openSlotCount: 0,
	unchangedCount: 0,
	skips: [],
	earlierPositionStarts: [],
	changesCurrentShift: false,
	writeCount: 61,
	canApply: true,
	planHash: 'hash',
};
