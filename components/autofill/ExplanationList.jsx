import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatList, preventDateBreaks } from '@/lib/text';

const COLLAPSED_DETAIL_COUNT = 3;

const ICON_PROPS_BY_TONE = {
	success: { as: Check, color: 'success' },
	info: { as: Info, color: 'muted' },
	warning: { as: TriangleAlert, color: 'warning' },
	error: { as: CircleAlert, color: 'destructive' },
};

function ExplanationText({ text, details = [] }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const hiddenCount = details.length - COLLAPSED_DETAIL_COUNT;
	if (isExpanded || hiddenCount <= 1) {
		const sentence = details.length > 0 ? `${text}: ${formatList(details)}` : text;
		return <Text className="min-w-0 flex-1 text-sm">{preventDateBreaks(sentence)}</Text>;
	}
	return (
		<Pressable
			role="button"
			hitSlop={8}
			className="flex-1 active:opacity-60"
			onPress={() => setIsExpanded(true)}
		>
			<Text className="text-sm">
				{text}: {preventDateBreaks(details.slice(0, COLLAPSED_DETAIL_COUNT).join(', '))} and{' '}
				<Text className="font-semibold text-sm text-tint">{hiddenCount} more</Text>
			</Text>
		</Pressable>
	);
}

function ReasonsText({ text, reasons }) {
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<Pressable
			role="button"
			aria-expanded={isExpanded}
			hitSlop={12}
			className="flex-1 gap-1 active:opacity-60"
			onPress={() => setIsExpanded(!isExpanded)}
		>
			<Text className="text-sm">
				{text} ·{' '}
				<Text className="font-semibold text-sm text-tint">{isExpanded ? 'Hide' : 'See why'}</Text>
			</Text>
			{isExpanded &&
				reasons.map((reason, index) => (
					<Text key={index} variant="caption">
						{reason}
					</Text>
				))}
		</Pressable>
	);
}

export default function ExplanationList({ explanations }) {
	return (
		<Card className="gap-1 py-2.5">
			{explanations.map(({ tone, text, details, reasons }, index) => (
				<View key={`${index} ${text}`} className="flex-row gap-2">
					<View className="pt-px">
						<Icon {...ICON_PROPS_BY_TONE[tone]} size={16} strokeWidth={2.2} />
					</View>
					{reasons?.length > 0 ? (
						<ReasonsText text={text} reasons={reasons} />
					) : (
						<ExplanationText text={text} details={details} />
					)}
				</View>
			))}
		</Card>
	);
}
