import { findOperation, validateRequestBody, validateResponseBody } from '../contract';

it('rejects a request body that lacks a required field', () => {
	const operation = findOperation('POST', '/groups/cardiology/messages');

	expect(() => validateRequestBody(operation, {})).toThrow('must have required property');
});

it('rejects a response whose list item lacks a required field', () => {
	const operation = findOperation('GET', '/groups');

	expect(() => validateResponseBody(operation, [{}])).toThrow('must have required property');
});
