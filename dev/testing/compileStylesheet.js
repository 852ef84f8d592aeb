const { execFileSync } = require('node:child_process');

/** Jest's global setup: compiles global.css for phones once, for nativeStyles.js in every worker. */
module.exports = function compileStylesheet({ rootDir }) {
	process.env.NATIVE_STYLESHEET = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
		cwd: rootDir,
		env: { ...process.env, NATIVEWIND_OS: 'ios' },
		stdio: 'pipe',
	}).toString();
};
