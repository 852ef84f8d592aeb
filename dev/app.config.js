const { name, slug, version, scheme, orientation, userInterfaceStyle } =
	require('../app.json').expo;

module.exports = {
	name,
	slug,
	version,
	scheme,
	orientation,
	userInterfaceStyle,
	platforms: ['ios', 'android', 'web'],
};
