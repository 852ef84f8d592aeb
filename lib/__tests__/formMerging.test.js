import { mergeFormValues } from '../formMerging';

it('keeps edited fields and takes the current value of the others', () => {
	const base = { name: 'Ada', color: 'red', ranks: [1, 2] };
	const edited = { name: 'Ada Lund', color: 'red', ranks: [1, 2] };
	const current = { name: 'Ada Park', color: 'blue', ranks: [2, 1] };

	expect(mergeFormValues({ base, edited, current })).toEqual({ ...current, name: 'Ada Lund' });
});

it('applies the additions and removals of both sides to a set', () => {
	const base = { ids: ['ada', 'ben', 'carmen'] };
	const edited = { ids: ['ben', 'carmen', 'dev'] };
	const current = { ids: ['ada', 'ben', 'elena'] };

	expect(mergeFormValues({ base, edited, current }, ['ids'])).toEqual({
		ids: ['ben', 'elena', 'dev'],
	});
});
