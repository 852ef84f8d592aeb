/** A failed request. `status` is null and `code` is network_error if the server was not reached. */
export class ApiError extends Error {
	constructor({ status = null, code, detail, parameters = {}, currentValues }) {
		super(detail);
		this.name = 'ApiError';
		this.status = status;
		this.code = code;
		this.parameters = parameters;
		this.currentValues = currentValues;
	}
}
