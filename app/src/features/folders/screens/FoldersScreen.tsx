import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';

const BUILT_IN_LISTS = [
    { list: 'snoozed', icon: 'time-outline' },
    { list: 'draft', icon: 'document-outline' },
    { list: 'scheduled', icon: 'calendar-outline' },
    { list: 'sent', icon: 'paper-plane-outline' },
    { list: 'archived', icon: 'archive-outline' },
    { list: 'junk', icon: 'warning-outline' },
    { list: 'trash', icon: 'trash-outline' },
] as const;

export function FoldersScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DetailFrame exit="none" title={t('mail.tabs.folders')}>
            <Section>
                <LinkRow
                    icon="ticket-outline"
                    label={t('bookings.title')}
                    onPress={() => navigation.navigate('Bookings')}
                />
                {BUILT_IN_LISTS.map(({ list, icon }) => (
                    <LinkRow
                        key={list}
                        icon={icon}
                        label={t(`mail.lists.${list}`)}
                        onPress={() => navigation.navigate('MessageList', { list })}
                    />
                ))}
            </Section>
        </DetailFrame>
    );
}
