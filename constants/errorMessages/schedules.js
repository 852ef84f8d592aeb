export default {
	later_save_won: 'Another scheduler saved this day after you did.',
	position_inactive: 'This position isn’t in use on that date.',
};
