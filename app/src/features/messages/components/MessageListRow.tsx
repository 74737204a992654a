import { memo, useContext, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showMenu } from '@/components/dialogs';
import { LabelTags } from '@/features/labels/components/LabelTags';
import { clauses, formatListDay, formatMoment } from '@/services/formatting';
import { useHasStarted } from '@/stores/useHasStarted';
import { useLabelsAmong } from '@/stores/useLabelStore';
import type { MessageRow } from '@pfmail/common/messages';
import { actionsFor } from '../actions';
import { ReadingPaneContext, useOpenMessage } from '../hooks/useOpenMessage';
import { correspondentOf, subjectOf, warningOf } from '../wording';
import { SwipeActions } from './SwipeActions';

/** A snoozed row says when it returns, and a scheduled one when it leaves. */
function whenOf({ state, snoozedUntil, receivedAt }: MessageRow): string {
    if (snoozedUntil) return formatMoment(snoozedUntil);
    return state === 'scheduled' ? formatMoment(receivedAt) : formatListDay(receivedAt);
}

function RowLines({ row, when }: { row: MessageRow; when: string }): ReactNode {
    const warning = warningOf(row);
    return (
        <>
            <View className="flex-row items-center gap-1.5">
                {!row.isRead && <View className="h-2.5 w-2.5 rounded-full bg-accent-fill" />}
                <Text weight={row.isRead ? 'medium' : 'bold'} numberOfLines={1} className="flex-1">
                    {correspondentOf(row)}
                </Text>
                {row.hasAttachments && <Icon name="attach" size={16} tone="quiet" />}
                {row.isStarred && <Icon name="star" size={14} tone="warning" />}
                {row.snoozedUntil && <Icon name="time-outline" size={14} tone="quiet" />}
                <Text size="small" tone="quiet">
                    {when}
                </Text>
            </View>
            <Text size="detail" weight={row.isRead ? 'regular' : 'semibold'} numberOfLines={1}>
                {subjectOf(row)}
            </Text>
            {row.snippet !== '' && (
                <Text size="small" tone="quiet" numberOfLines={1}>
                    {row.snippet}
                </Text>
            )}
            {warning && (
                <View className="flex-row items-center gap-1 pt-0.5">
                    <Icon name="alert-circle" size={14} tone="error" />
                    <Text size="small" weight="medium" tone="error" numberOfLines={1} className="flex-1">
                        {warning}
                    </Text>
                </View>
            )}
            <LabelTags labelIds={row.labelIds} className="pt-1" />
        </>
    );
}

/** Whatever a swipe does is also in the menu that a long press opens, and among a screen reader's actions. */
export const MessageListRow = memo(function MessageListRow({ row }: { row: MessageRow }): ReactNode {
    const { t } = useTranslation();
    const open = useOpenMessage();
    const isShown = useContext(ReadingPaneContext)?.shownId === row.id;
    const labels = useLabelsAmong(row.labelIds);
    const hasStarted = useHasStarted();
    const isHeld = useRef(false);
    const when = whenOf(row);
    const spoken = [
        !row.isRead && t('mail.unread'),
        correspondentOf(row),
        subjectOf(row),
        row.snoozedUntil ? t('mail.snoozedUntil', { moment: when }) : when,
        warningOf(row),
        row.isStarred && t('mail.starred'),
        row.hasAttachments && t('mail.hasAttachments'),
        ...labels.map(({ name }) => t('labels.added', { name })),
        row.snippet,
    ];
    const { shelve, snooze, label, star, read, move, delete: remove } = actionsFor(row);
    const menu = [shelve, snooze, label, star, read, move, remove].filter((action) => action !== false);
    const trailing = [
        snooze && { ...snooze, tone: 'warning' as const },
        label && { ...label, tone: 'accent' as const },
    ];

    const hold = (): void => {
        isHeld.current = true;
        showMenu(subjectOf(row), menu);
    };
    // A browser may turn the lifted finger into a click, which would land on the menu's backdrop and close it.
    const lift = (event: GestureResponderEvent): void => {
        if (isHeld.current) event.preventDefault();
    };
    const face = (isSwiped: boolean): ReactNode => (
        <Pressable
            role="button"
            aria-label={clauses(...spoken)}
            accessibilityActions={menu.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
                menu.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onPress={() => isSwiped || open(row.id)}
            onLongPress={() => isSwiped || hold()}
            onTouchStart={() => (isHeld.current = false)}
            onTouchEnd={lift}
            className={`select-none gap-px px-4 py-3 active:bg-accent-tint ${isShown ? 'bg-accent-tint' : 'bg-surface'}`}
        >
            <RowLines row={row} when={when} />
        </Pressable>
    );
    if (!hasStarted) return face(false);
    return (
        <SwipeActions id={row.id} leading={shelve} trailing={trailing.filter((action) => action !== false)}>
            {face}
        </SwipeActions>
    );
});
