// Starts the model service, the API and Expo. When one of them exits, the others are stopped.
// --lan serves phones on the local network; --reset recreates the database first;
// --no-app leaves out Expo.
const { spawn, spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const { parseArgs } = require('node:util');

const {
	PORT_OFFSET,
	PYTHON_PATH,
	ROOT_DIRECTORY,
	buildEnvironment,
	getPorts,
} = require('./environment');

function exitWithError(message) {
	console.error(message);
	process.exit(1);
}

function findLanAddress() {
	const addresses = Object.values(networkInterfaces()).flat();
	const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
	return external?.address ?? exitWithError('No network address found: connect to Wi-Fi first.');
}

const { values: flags } = parseArgs({
	options: { lan: { type: 'boolean' }, reset: { type: 'boolean' }, 'no-app': { type: 'boolean' } },
});
const ports = getPorts(PORT_OFFSET);
const lanAddress = flags.lan ? findLanAddress() : undefined;
const env = { ...buildEnvironment(ports, lanAddress), REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress };
const childProcesses = [];

function stopProcesses() {
	childProcesses.forEach((child) => child.kill());
}

function startProcess(command, args, stdin = 'ignore') {
	const stdio = [stdin, 'inherit', 'inherit'];
	const child = spawn(command, args, { cwd: ROOT_DIRECTORY, env, stdio });
	child.on('exit', (exitCode) => {
		process.exitCode ||= exitCode ?? 0;
		stopProcesses();
	});
	childProcesses.push(child);
}

function startUvicorn(port, ...args) {
	startProcess(PYTHON_PATH, [
		...['-m', 'uvicorn', ...args, `--port=${port}`, '--log-level=warning'],
		...['--reload', '--reload-dir=server/evencall', '--reload-dir=dev/dev_server'],
	]);
}

if (!existsSync(PYTHON_PATH)) {
	exitWithError(
		'Python packages are missing: run python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
	);
}
const prepareArgs = ['-m', 'dev_server.prepare', ...(flags.reset ? ['--reset'] : [])];
if (spawnSync(PYTHON_PATH, prepareArgs, { env, stdio: 'inherit' }).status !== 0) {
	process.exit(1);
}

process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
startUvicorn(ports.model, 'evencall.model_service.main:app');
startUvicorn(
	ports.api,
	'dev_server.main:create_dev_app',
	'--factory',
	`--host=${lanAddress ?? '127.0.0.1'}`,
);
if (!flags['no-app']) {
	const expoArgs = ['start', 'dev', `--port=${ports.app}`, flags.lan ? '--lan' : '--localhost'];
	// Expo alone reads the terminal, for its key commands.
	startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], 'inherit');
}
console.log(`Inbox and model switch: ${env.DEV_API_URL}/dev`);
