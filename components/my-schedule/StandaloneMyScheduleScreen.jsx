import MyScheduleScreen from './MyScheduleScreen';

/** My schedule as the Group Picker opens it, outside the tabs. */
export default function StandaloneMyScheduleScreen() {
	return <MyScheduleScreen screenProps={{ backHref: '/groups', hasBottomInset: true }} />;
}
