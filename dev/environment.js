const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const PORT_OFFSET = Number(process.env.DEV_PORT_OFFSET ?? 0);

function getPorts(offset) {
	return { api: 8000 + offset, model: 8001 + offset, smtp: 8025 + offset, app: 8081 + offset };
}

/** Returns the environment variables of the development processes. */
function buildEnvironment(ports, lanAddress) {
	const host = lanAddress ?? '127.0.0.1';
	const apiUrl = `http://${host}:${ports.api}`;
	const previewUrl = `http://localhost:${ports.app}`;
	const expoGoUrl = `exp://${host}:${ports.app}/--/`;
	return {
		DEV_DATABASE_SUFFIX: '',
		...process.env,
		PYTHONPATH: [SERVER_DIRECTORY, __dirname].join(path.delimiter),
		EXPO_PUBLIC_API_URL: apiUrl,
		DEV_API_URL: apiUrl,
		DEV_APP_URL: lanAddress ? expoGoUrl : `${previewUrl}/`,
		DEV_EXPO_GO_URL: expoGoUrl,
		DEV_MODEL_URL: `http://127.0.0.1:${ports.model}`,
		DEV_PREVIEW_URL: previewUrl,
		DEV_SMTP_PORT: String(ports.smtp),
	};
}

module.exports = { PORT_OFFSET, PYTHON_PATH, ROOT_DIRECTORY, buildEnvironment, getPorts };
