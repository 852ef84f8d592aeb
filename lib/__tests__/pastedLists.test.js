import { parseEmailList, parseNameList } from '../pastedLists';

it.each([
	['Ben Lindqvist\r\n\n  Carmen  Ruiz,\n', ['Ben Lindqvist', 'Carmen Ruiz']],
	['Lindqvist, Ben; Ruiz, Carmen', ['Lindqvist, Ben', 'Ruiz, Carmen']],
	['Ben Lindqvist, Carmen Ruiz', ['Ben Lindqvist', 'Carmen Ruiz']],
	['Lindqvist, Ruiz, Do', ['Lindqvist', 'Ruiz', 'Do']],
	['Ruiz, Carmen', ['Ruiz, Carmen']],
	['Ruiz, Carmen, MD', ['Ruiz, Carmen, MD']],
	['Carmen Ruiz, M.D., FACC, Dev Mehta, DO', ['Carmen Ruiz, M.D., FACC', 'Dev Mehta, DO']],
	['1. Ben\tLindqvist\n• Carmen Ruiz', ['Ben Lindqvist', 'Carmen Ruiz']],
	[' \n,', []],
])('parseNameList splits %j', (text, expected) => {
	expect(parseNameList(text)).toEqual(expected);
});

it.each([
	['a@x.org b@x.org,c@x.org;\nA@X.org', ['a@x.org', 'b@x.org', 'c@x.org']],
	['"Tran, Felix" <f@x.org>; Ruiz, Carmen <c@x.org>', ['f@x.org', 'c@x.org']],
	["Felix Tran\tf@x.org\nmailto:o'neil@x.org.", ['f@x.org', "o'neil@x.org"]],
	['a@x.org, felix.x.org', ['a@x.org', 'felix.x.org']],
])('parseEmailList splits %j', (text, expected) => {
	expect(parseEmailList(text)).toEqual(expected);
});
