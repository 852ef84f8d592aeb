// Both have 60 characters, the limit of their fields.
export const LONG_NAME = 'Maximiliana Alexandrovna Wolfeschlegelsteinhausen Montgomery';
export const LONG_GROUP_NAME = 'Pediatric Interventional Cardiology and Electrophysiology II';

export const PRACTICE_NAMES = [
	'Ben Lindqvist',
	'Carmen Ruiz',
	'Dev Mehta',
	'Elena Petrov',
	'Felix Tran',
];

/** With the Owner, 40 members. The initials AO, BL and MW occur more than once. */
export const DEPARTMENT_NAMES = [
	LONG_NAME,
	...['Ada Okafor', 'Amos Olsen', 'Beth Lang', 'Mara Wommack', 'Mark Wombwell', 'Max Womersley'],
	...PRACTICE_NAMES,
	...['Grace Whitfield', 'Hana Sato', 'Ivan Novak', 'Julia Moreau', 'Kwame Asante', 'Lena Berg'],
	...['Noor Haddad', 'Oscar Diaz', 'Priya Nair', 'Quinn Foley', 'Rosa Marino', 'Sam Cohen'],
	...['Tomas Varga', 'Uma Iyer', 'Victor Cruz', 'Wen Zhao', 'Xavier Dumont', 'Yara Khalil'],
	...['Zoe Adler', 'Colin Burke', 'Dina Farouk', 'Emil Janda', 'Fiona Grant', 'Gil Peretz'],
	...['Hugo Silva', 'Ines Castro', 'Jon Eriksen'],
];

/** With a group's first position, six positions. */
export const POSITION_NAMES = [
	'Backup',
	'Electrophysiology',
	'Advanced heart failure B',
	'Echo',
	'Transplant',
];
