import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import { EmptyState } from '@/components/ui/empty-state';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useScheduleUpload } from '@/hooks/imports';

import FileSelection from './FileSelection';
import ImportPreviewSheet from './ImportPreviewSheet';
import ImportResult from './ImportResult';

function ImportSteps() {
	const { upload, uploadRequest, clearUpload } = useScheduleUpload();
	const [result, setResult] = useState(null);

	function showResult(appliedImport) {
		clearUpload();
		setResult(appliedImport);
	}

	if (result) {
		return <ImportResult result={result} onClose={() => setResult(null)} />;
	}
	return (
		<>
			<FileSelection uploadRequest={uploadRequest} />
			{upload && (
				<ImportPreviewSheet
					key={upload.id}
					upload={upload}
					uploadRequest={uploadRequest}
					onApplied={showResult}
					onClose={clearUpload}
				/>
			)}
		</>
	);
}

export default function ImportScreen() {
	const { groupId, hasPermission } = useCurrentGroup();
	return (
		<GroupScreen title="Import a schedule" backHref="/more">
			{hasPermission('edit_schedule') ? (
				<ImportSteps key={groupId} />
			) : (
				<EmptyState
					icon={Lock}
					title="Only schedulers can import"
					message="Send the file to your group’s Owner or a Schedule Editor."
				/>
			)}
		</GroupScreen>
	);
}
