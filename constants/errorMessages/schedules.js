export default {
	later_save_won: 'Another scheduler saved this day after you did.',
	position_inactive: 'This position isn’t in use on that date.',
	undo_stale: 'The schedule changed, so nothing was undone. Check what Undo would do now.',
};
