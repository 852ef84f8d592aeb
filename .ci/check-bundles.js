// Fails if an exported release bundle is too large or contains a module from dev/.
const { readFileSync, statSync } = require('node:fs');

const MAX_BUNDLE_BYTES = 7_500_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
	const bundlePath = `dist/${fileMetadata[platform].bundle}`;
	const byteCount = statSync(bundlePath).size;
	const sources = readJson(`${bundlePath}.map`).sources;
	const devSources = sources.filter(
		(path) => /(^|\/)dev\//.test(path) && !path.includes('node_modules'),
	);
	console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);
	if (byteCount > MAX_BUNDLE_BYTES) {
		throw new Error(
			`${platform} bundle has ${byteCount} bytes; expected at most ${MAX_BUNDLE_BYTES}`,
		);
	}
	if (devSources.length > 0) {
		throw new Error(`${platform} bundle contains development modules: ${devSources.join(', ')}`);
	}
}
