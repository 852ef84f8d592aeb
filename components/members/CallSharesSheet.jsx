import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useReplaceCallShares } from '@/hooks/members';
import { formatSharePercent, formatSharePeriod } from '@/lib/callShares';

import CallShareEditorSheet from './CallShareEditorSheet';
import LeaveOfAbsenceSheet from './LeaveOfAbsenceSheet';

export default function CallSharesSheet({ member: { id: memberId }, onClose }) {
	const { displayName, callShares } = useCurrentGroup().getMember(memberId);
	const replacement = useReplaceCallShares();
	const [editor, setEditor] = useState(null);
	return (
		<Sheet title="Call share" subtitle={displayName} onClose={onClose}>
			<ScrollContent>
				<Section hint="Auto-fill and fair shares follow these dates. Days that are already assigned stay as they are.">
					<RowGroup>
						{callShares.map((share, index) => (
							<ListRow
								key={String(share.startDate)}
								title={formatSharePercent(share.percent)}
								subtitle={formatSharePeriod(callShares, index)}
								hasChevron
								onPress={() => setEditor({ Component: CallShareEditorSheet, share })}
							/>
						))}
					</RowGroup>
				</Section>
				<View className="gap-2">
					<Button
						label="Change share from a date"
						icon={CalendarPlus}
						requiresNetwork
						onPress={() => setEditor({ Component: CallShareEditorSheet })}
					/>
					<Button
						label="Add a leave"
						icon={CalendarOff}
						variant="secondary"
						requiresNetwork
						onPress={() => setEditor({ Component: LeaveOfAbsenceSheet })}
					/>
				</View>
			</ScrollContent>
			{editor && (
				<editor.Component
					share={editor.share}
					callShares={callShares}
					onSave={(newShares) => replacement.mutateAsync({ memberId, callShares: newShares })}
					onClose={() => setEditor(null)}
				/>
			)}
		</Sheet>
	);
}
