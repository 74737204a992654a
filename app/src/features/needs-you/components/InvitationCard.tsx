import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { MenuItem } from '@/components/dialogs';
import { joined } from '@/services/formatting';
import type { Invitation } from '@pfmail/common/action-items';
import { hasPassed } from '@pfmail/common/needs-you';
import { dismiss } from '../dismissing';
import { moveOf, organiserTimeOf, repetitionOf, whenOf } from '../wording';
import { Answers } from './Answers';
import { CardFrame, type CardProps } from './CardFrame';
import { Line, Note } from './CardLines';

export function InvitationCard({ item, present, onOpen }: CardProps<Invitation>): ReactNode {
    const { t } = useTranslation();
    const { organiser, attendee, failedRsvp, clashesWith, outcome } = item;
    const isAhead = !outcome && !hasPassed(item, present);
    const isAsking = isAhead && item.status === 'open';
    const remove: MenuItem = {
        icon: 'eye-off-outline',
        label: t('needsYou.invitation.remove'),
        onPress: () => dismiss(item, 'removed'),
    };
    return (
        <CardFrame
            {...{ item, onOpen }}
            figure={
                !isAhead && (
                    <View className="-my-0.5">
                        <Pill
                            tone={outcome ? 'error' : 'quiet'}
                            label={t(`needsYou.invitation.${outcome ? 'cancelled' : 'past'}`)}
                        />
                    </View>
                )
            }
            menu={isAsking && [remove]}
            actions={
                isAhead && (
                    <>
                        <Answers item={item} />
                        {!onOpen && (
                            <Text size="caption" tone="quiet">
                                {t('needsYou.invitation.answerGoesTo', { organiser, attendee })}
                            </Text>
                        )}
                    </>
                )
            }
        >
            <Line lead={whenOf(item)} tone={isAhead ? 'accent' : 'quiet'} text={item.location} lines={onOpen && 2} />
            <Line
                text={joined(
                    t('needsYou.invitation.from', { name: item.organiserName ?? organiser }),
                    repetitionOf(item),
                )}
                lines={onOpen && 2}
            />
            <Note icon="globe-outline" text={isAhead && organiserTimeOf(item)} />
            <Note icon="swap-horizontal" tone="warning" text={isAsking && moveOf(item)} />
            <Note
                icon="warning"
                tone="warning"
                text={
                    isAhead &&
                    item.rsvp !== 'no' &&
                    clashesWith &&
                    t('needsYou.invitation.clash', { title: clashesWith })
                }
            />
            <Note
                icon="alert-circle"
                tone="error"
                text={
                    failedRsvp &&
                    t('needsYou.invitation.replyFailed', {
                        answer: t(`needsYou.invitation.answers.${failedRsvp}`),
                        address: organiser,
                    })
                }
            />
        </CardFrame>
    );
}
