import { buildFileName } from '../fileNames';

it.each([
	['Pédiatrie', 'Pédiatrie poster.pdf'],
	['OB/GYN: #2', 'OB GYN 2 poster.pdf'],
	['../..', 'poster.pdf'],
	['心'.repeat(60), `${'心'.repeat(45)} poster.pdf`],
])('builds a safe file name for groupName=%s', (groupName, expected) => {
	expect(buildFileName(groupName, 'poster', 'pdf')).toBe(expected);
});
