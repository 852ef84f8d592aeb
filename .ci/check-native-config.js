// Fails if the resolved native configuration lacks what the stores require, or asks for more.
const { deepStrictEqual } = require('node:assert');
const { execSync } = require('node:child_process');

const EXPECTED = {
	sceneDelegates: ['EXExpoAppSceneDelegate'],
	// App Store Connect requires the read string of any app that links expo-media-library.
	usageStrings: ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'],
	backgroundModes: ['processing'],
	backgroundTasks: ['com.expo.modules.backgroundtask.processing'],
	allowsPlainHttp: false,
	entitlements: {},
	// Gradle later merges in those that libraries declare, such as POST_NOTIFICATIONS.
	androidPermissions: [
		'android.permission.INTERNET',
		'android.permission.READ_EXTERNAL_STORAGE',
		'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
		'android.permission.VIBRATE',
		'android.permission.WRITE_EXTERNAL_STORAGE',
	],
};

const config = JSON.parse(execSync('npx expo config --type introspect --json'));
const { ios, android } = config._internal.modResults;
const { infoPlist } = ios;
const scenes = infoPlist.UIApplicationSceneManifest?.UISceneConfigurations;

deepStrictEqual(
	{
		sceneDelegates: scenes?.UIWindowSceneSessionRoleApplication.map(
			(scene) => scene.UISceneDelegateClassName,
		),
		usageStrings: Object.keys(infoPlist)
			.filter((key) => key.endsWith('UsageDescription') && infoPlist[key])
			.sort(),
		backgroundModes: infoPlist.UIBackgroundModes,
		backgroundTasks: infoPlist.BGTaskSchedulerPermittedIdentifiers,
		allowsPlainHttp: infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
		entitlements: ios.entitlements,
		androidPermissions: android.manifest.manifest['uses-permission']
			.filter((permission) => permission.$['tools:node'] !== 'remove')
			.map((permission) => permission.$['android:name'])
			.sort(),
	},
	EXPECTED,
);
console.log('The native configuration is as expected.');
