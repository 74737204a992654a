import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DeliveredTo } from '@/features/addresses/components/DeliveredTo';
import { LabelTags } from '@/features/labels/components/LabelTags';
import { formatListDay, formatMoment } from '@/services/formatting';
import type { Message, MessageRow } from '@pfmail/common/messages';
import { correspondentOf, subjectOf } from '../wording';

interface HeadingProps {
    row: MessageRow;
    message: Message | undefined;
}

function Details({ row, message }: HeadingProps): ReactNode {
    const { t } = useTranslation();
    const lines = [
        ['from', row.from],
        ['to', row.to.join(', ')],
        ['cc', message?.cc.join(', ')],
        ['bcc', message?.bcc.join(', ')],
        ['replyTo', message?.replyTo.join(', ')],
        ['date', formatMoment(row.receivedAt)],
    ] as const;
    return (
        <Card className="mb-2 gap-1.5 px-4 py-3">
            {lines
                .filter(([, value]) => value)
                .map(([name, value]) => (
                    <View key={name} className="flex-row gap-3">
                        <Text size="small" tone="quiet" className="min-w-14">
                            {t(`mail.details.${name}`)}
                        </Text>
                        <Text size="small" selectable className="flex-1">
                            {value}
                        </Text>
                    </View>
                ))}
        </Card>
    );
}

/** The subject and sender. The domain is always shown, since anyone can choose a display name. */
export function MessageHeading({ row, message }: HeadingProps): ReactNode {
    const { t } = useTranslation();
    const [showsDetails, setShowsDetails] = useState(false);
    const domain = row.fromName && !row.isOutgoing ? row.from.slice(row.from.lastIndexOf('@') + 1) : '';
    return (
        <View className="-mb-3">
            <View className="flex-row gap-2">
                <Text role="heading" size="title" weight="bold" selectable className="flex-1">
                    {subjectOf(row)}
                </Text>
                {row.isStarred && <Icon name="star" tone="warning" />}
            </View>
            <Pressable
                role="button"
                aria-expanded={showsDetails}
                accessibilityHint={t('mail.showDetails')}
                onPress={() => setShowsDetails(!showsDetails)}
                className="-mt-1 min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5 py-2 active:opacity-60"
            >
                <Text size="small" weight="semibold" numberOfLines={1} className="max-w-full">
                    {correspondentOf(row)}
                </Text>
                {domain !== '' && (
                    <Text size="small" tone="quiet" className="max-w-full">
                        {domain}
                    </Text>
                )}
                <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} size={14} tone="quiet" />
                <Text size="small" tone="quiet" className="ml-auto">
                    {formatListDay(row.receivedAt)}
                </Text>
            </Pressable>
            <LabelTags labelIds={row.labelIds} className="pb-3" />
            {message && <DeliveredTo message={message} />}
            {showsDetails && <Details row={row} message={message} />}
        </View>
    );
}
