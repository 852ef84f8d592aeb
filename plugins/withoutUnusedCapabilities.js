const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// expo-notifications adds remote push, and the app presents only local notifications.
function removePushEntitlement(config) {
	delete config.modResults['aps-environment'];
	return config;
}

// expo-task-manager adds `fetch`, and expo-background-task uses only `processing`.
function removeFetchMode(config) {
	const infoPlist = config.modResults;
	infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
	return config;
}

/** Mods run in reverse order, so app.json lists this plugin first. */
module.exports = (config) =>
	withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
