import { upgradeGroup } from './group';
import { upgradeMonth } from './month';
import { upgradeMySchedule } from './mySchedule';
import { upgradeTallies } from './tallies';

/**
 * By query name, for each response whose shape has changed: `(data, group) => newData`. `group` is
 * the stored group of a group's query, in format 1. Returning undefined drops the query.
 */
export const UPGRADES = {
	details: upgradeGroup,
	month: upgradeMonth,
	schedule: upgradeMySchedule,
	tallies: upgradeTallies,
};
