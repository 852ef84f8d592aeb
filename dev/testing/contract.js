import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '@/server/openapi.json';

const DOCUMENT_ID = 'openapi.json';

// Each test file compiles its schemas again, which takes longer than validating with them.
const ajv = new Ajv({ strict: false, validateSchema: false, code: { optimize: false } });
addFormats(ajv).addSchema(openApiDocument, DOCUMENT_ID);

/** Returns the OpenAPI operation that serves a request, or throws if the server has none. */
export function findOperation(method, path) {
	for (const [template, operations] of Object.entries(openApiDocument.paths)) {
		const pattern = new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`);
		const operation = operations[method.toLowerCase()];
		if (pattern.test(path) && operation) {
			const pointer = `/paths/${template.replaceAll('/', '~1')}/${method.toLowerCase()}`;
			return { ...operation, uri: `${DOCUMENT_ID}#${encodeURI(pointer)}` };
		}
	}
	throw new Error(`openapi.json has no operation for ${method} ${path}`);
}

function validateBody(description, definition, definitionUri, body) {
	const hasSchema = Boolean(definition?.content?.['application/json']?.schema);
	if (hasSchema && !ajv.validate(`${definitionUri}/content/application~1json/schema`, body)) {
		throw new Error(`${description} does not match openapi.json: ${ajv.errorsText()}`);
	}
}

export function validateRequestBody({ operationId, requestBody, uri }, body) {
	validateBody(`request of ${operationId}`, requestBody, `${uri}/requestBody`, body);
}

export function validateResponseBody({ operationId, responses, uri }, body) {
	const status = Object.keys(responses).find((code) => code < 300);
	validateBody(`response of ${operationId}`, responses[status], `${uri}/responses/${status}`, body);
}
