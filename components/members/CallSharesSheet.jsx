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
import { formatLeavePeriod, formatSharePercent, formatSharePeriod } from '@/lib/callShares';

import CallShareEditorSheet from './CallShareEditorSheet';
import LeaveOfAbsenceSheet from './LeaveOfAbsenceSheet';

export default function CallSharesSheet({ member: { id: memberId }, onClose }) {
	const member = useCurrentGroup().getMember(memberId);
	const [editor, setEditor] = useState(null);
	const openEditor = (Component, props) => setEditor({ Component, props });
	return (
		<Sheet
			title="Call share"
			subtitle={member.displayName}
			permission="manage_members"
			onClose={onClose}
		>
			<ScrollContent>
				<Section hint="Auto-fill and fair shares follow these dates. Days that are already assigned stay as they are.">
					<RowGroup>
						{member.baseCallShares.map((share, index) => (
							<ListRow
								key={String(share.startDate)}
								title={formatSharePercent(share.percent)}
								subtitle={formatSharePeriod(member.baseCallShares, index)}
								hasChevron
								onPress={() => openEditor(CallShareEditorSheet, { share })}
							/>
						))}
					</RowGroup>
				</Section>
				{member.leaves.length > 0 && (
					<Section hint="After a leave, the share above applies again.">
						<RowGroup>
							{member.leaves.map((leave) => (
								<ListRow
									key={leave.startDate}
									title="On leave"
									subtitle={formatLeavePeriod(leave)}
									hasChevron
									onPress={() => openEditor(LeaveOfAbsenceSheet, { leave })}
								/>
							))}
						</RowGroup>
					</Section>
				)}
				<View className="gap-2">
					<Button
						label="Change share from a date"
						icon={CalendarPlus}
						requiresNetwork
						onPress={() => openEditor(CallShareEditorSheet)}
					/>
					<Button
						label="Add a leave"
						icon={CalendarOff}
						variant="secondary"
						requiresNetwork
						onPress={() => openEditor(LeaveOfAbsenceSheet)}
					/>
				</View>
			</ScrollContent>
			{editor && (
				<editor.Component {...editor.props} member={member} onClose={() => setEditor(null)} />
			)}
		</Sheet>
	);
}
