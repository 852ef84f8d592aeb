import { findRecipientName, parseEmailList } from '../pastedLists';

it.each([
	['"Tran, Felix" <f@x.org>', 'Tran, Felix'],
	['Ruiz, Carmen <c@x.org>, Felix Tran <F@x.org>', 'Felix Tran'],
	['c@x.org f@x.org', ''],
])('findRecipientName reads the name of f@x.org in %j', (text, expected) => {
	expect(findRecipientName(text, 'f@x.org')).toBe(expected);
});

it.each([
	['a@x.org b@x.org,c@x.org;\nA@X.org', ['a@x.org', 'b@x.org', 'c@x.org']],
	['"Tran, Felix" <f@x.org>; Ruiz, Carmen <c@x.org>', ['f@x.org', 'c@x.org']],
	["Felix Tran\tf@x.org\nmailto:o'neil@x.org.", ['f@x.org', "o'neil@x.org"]],
	['a@x.org, felix.x.org', ['a@x.org', 'felix.x.org']],
])('parseEmailList splits %j', (text, expected) => {
	expect(parseEmailList(text)).toEqual(expected);
});
