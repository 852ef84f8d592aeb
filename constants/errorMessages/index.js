import accountMessages from './account';
import autofillMessages from './autofill';
import commonMessages from './common';
import exportsMessages from './exports';
import groupsMessages from './groups';
import importsMessages from './imports';
import membersMessages from './members';
import messagesMessages from './messages';
import schedulesMessages from './schedules';
import signInMessages from './signIn';
import swapsMessages from './swaps';
import timeOffMessages from './timeOff';

/** The user's wording of each API error code: a string, or a function of the error's parameters. */
export const ERROR_MESSAGES = {
	...accountMessages,
	...autofillMessages,
	...commonMessages,
	...exportsMessages,
	...groupsMessages,
	...importsMessages,
	...membersMessages,
	...messagesMessages,
	...schedulesMessages,
	...signInMessages,
	...swapsMessages,
	...timeOffMessages,
};
