import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { showMenu } from '@/components/dialogs';
import { describeError } from '@/services/api';
import { joined } from '@/services/formatting';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { showNotice, showToast } from '@/stores/useFeedbackStore';
import { RSVPS, type Invitation, type Rsvp } from '@pfmail/common/action-items';
import { hasPassed } from '@pfmail/common/needs-you';
import { dismiss } from '../dismissing';
import { moveOf, organiserTimeOf, repetitionOf, whenOf } from '../wording';
import { CardFrame, Line, Note, type CardProps } from './CardFrame';

function Answers({ item }: { item: Invitation }): ReactNode {
    const { t } = useTranslation();
    const [sending, setSending] = useState<Rsvp>();
    // Equal thirds, unless large text needs the buttons to wrap.
    const isLargeText = useWindowDimensions().fontScale > 1.2;

    async function answer(rsvp: Rsvp): Promise<void> {
        const fail = (text: string): void =>
            showNotice({
                tone: 'error',
                title: t('needsYou.invitation.notSent'),
                text,
                action: { label: t('common.retry'), onPress: () => answer(rsvp) },
            });
        if (!useConnectionStore.getState().isOnline) return fail(t('needsYou.invitation.needsConnection'));
        setSending(rsvp);
        try {
            await useActionItemStore.getState().answer(item.id, rsvp);
            showToast({ text: t(`needsYou.invitation.told.${rsvp}`, { name: item.organiserName ?? item.organiser }) });
        } catch (error) {
            fail(describeError(error));
        }
        setSending(undefined);
    }

    return RSVPS.map((rsvp) => (
        <Button
            key={rsvp}
            className={`grow web:min-w-fit ${isLargeText ? '' : 'basis-0'} ${item.rsvp === rsvp ? 'min-w-[100px]' : ''}`}
            label={t(`needsYou.invitation.answers.${rsvp}`)}
            isSelected={item.rsvp && item.rsvp === rsvp}
            isBusy={sending === rsvp}
            disabled={sending !== undefined && sending !== rsvp}
            onPress={() => item.rsvp === rsvp || answer(rsvp)}
        />
    ));
}

export function InvitationCard({ item, present, onOpen }: CardProps<Invitation>): ReactNode {
    const { t } = useTranslation();
    const { title, organiser, attendee, failedRsvp, clashesWith, outcome } = item;
    const isAhead = !outcome && !hasPassed(item, present);
    const isAsking = isAhead && item.status === 'open';
    const openMenu = (): void =>
        showMenu(title, [
            {
                icon: 'eye-off-outline',
                label: t('needsYou.invitation.remove'),
                onPress: () => dismiss(item, 'removed'),
            },
        ]);
    return (
        <CardFrame
            {...{ item, onOpen }}
            // The menu's button lies over the corner, so only the title's line makes room for it.
            figure={
                <View className="-my-0.5 min-w-5">
                    {!isAhead && (
                        <Pill
                            tone={outcome ? 'error' : 'quiet'}
                            label={t(`needsYou.invitation.${outcome ? 'cancelled' : 'past'}`)}
                        />
                    )}
                </View>
            }
            beside={
                isAsking && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        size={20}
                        tone="quiet"
                        className="absolute right-0 top-0"
                        label={t('needsYou.moreFor', { title })}
                        onPress={openMenu}
                    />
                )
            }
            actions={
                isAhead && (
                    <>
                        <Answers item={item} />
                        {!onOpen && (
                            <Text size="caption" tone="quiet" className="w-full">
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
