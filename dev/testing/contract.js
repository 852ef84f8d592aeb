import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '@/server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));

/** Returns the OpenAPI operation that serves a request, or throws if the server has none. */
export function findOperation(method, path) {
	for (const [template, operations] of Object.entries(openApiDocument.paths)) {
		const pattern = new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`);
		if (pattern.test(path) && operations[method.toLowerCase()]) {
			return operations[method.toLowerCase()];
		}
	}
	throw new Error(`openapi.json has no operation for ${method} ${path}`);
}

function validateBody(description, definition, body) {
	const schema = definition?.content?.['application/json']?.schema;
	if (schema && !ajv.validate({ ...schema, components: openApiDocument.components }, body)) {
		throw new Error(`${description} does not match openapi.json: ${ajv.errorsText()}`);
	}
}

export function validateRequestBody(operation, body) {
	validateBody(`request of ${operation.operationId}`, operation.requestBody, body);
}

export function validateResponseBody(operation, body) {
	const [, response] = Object.entries(operation.responses).find(([status]) => status < 300);
	validateBody(`response of ${operation.operationId}`, response, body);
}
