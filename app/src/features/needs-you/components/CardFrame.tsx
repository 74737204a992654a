/** What every kind of card shares: its edge, icon and title, what is said of its sender, and its way back. */
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import type { ActionItem } from '@pfmail/common/action-items';
import type { Present } from '@pfmail/common/needs-you';
import { dismissalText, putBack } from '../dismissing';

export interface CardProps<Item extends ActionItem> {
    item: Item;
    present: Present;
    /** Given in a list. Without it the card is atop its message, and shows all that it knows. */
    onOpen?: () => void;
}

const LOOKS = {
    invitation: { icon: 'calendar', tone: 'accent' },
    bill: { icon: 'receipt', tone: 'warning' },
    parcel: { icon: 'cube', tone: 'success' },
} as const;

/** It takes all the spare width. A button beside it drops below when large text would squeeze it. */
const TEXT_BLOCK = '-m-3 min-w-[78%] grow-[999] basis-0 flex-row gap-2.5 p-3';

/** A line under the title. `lead` is the part that the eye should catch. */
export function Line({
    lead,
    tone = 'quiet',
    text,
    lines,
}: {
    lead?: string;
    tone?: Tone;
    text?: string;
    lines?: number;
}): ReactNode {
    if (!lead && !text) return null;
    return (
        <Text size="small" tone="quiet" numberOfLines={lines}>
            {lead && (
                <Text size="small" weight="semibold" tone={tone}>
                    {lead}
                </Text>
            )}
            {lead && text ? ` · ${text}` : text}
        </Text>
    );
}

export function Note({
    icon,
    tone = 'quiet',
    text,
}: {
    icon: IconName;
    tone?: Tone;
    text: string | false | undefined;
}): ReactNode {
    if (!text) return null;
    return (
        <View className="mt-0.5 flex-row gap-1.5">
            <View className="pt-0.5">
                <Icon name={icon} size={14} tone={tone} />
            </View>
            <Text size="small" weight={tone === 'quiet' ? 'regular' : 'medium'} tone={tone} className="min-w-0 flex-1">
                {text}
            </Text>
        </View>
    );
}

export function Fact({ label, value }: { label: string; value: string | undefined }): ReactNode {
    if (!value) return null;
    return (
        <View className="shrink grow">
            <Text size="small" tone="quiet">
                {label}
            </Text>
            <Text weight="semibold" selectable>
                {value}
            </Text>
        </View>
    );
}

function SenderNote({ item: { sender, status } }: { item: ActionItem }): ReactNode {
    const { t } = useTranslation();
    const { party } = sender;
    if (!sender.isAuthenticated)
        return <Note icon="alert-circle" tone="error" text={t('needsYou.unverifiedSender', { party })} />;
    return (
        <Note
            icon="person-add-outline"
            text={sender.isFirst && status !== 'dismissed' && t('needsYou.firstSender', { party })}
        />
    );
}

interface CardFrameProps extends Omit<CardProps<ActionItem>, 'present'> {
    /** At the end of the title's line: an amount or a status. */
    figure?: ReactNode;
    /** A control beside the text. */
    beside?: ReactNode;
    /** Labelled numbers, which only the message shows. */
    facts?: ReactNode;
    /** Left out once the card is dismissed or closed. */
    actions?: ReactNode;
}

export function CardFrame(props: PropsWithChildren<CardFrameProps>): ReactNode {
    const { item, onOpen, figure, beside, facts, actions, children } = props;
    const { t } = useTranslation();
    const { icon, tone } = LOOKS[item.kind];
    const isLive = item.status !== 'dismissed';
    const dismissal = item.outcome ? undefined : item.dismissal;
    const text = (
        <>
            <Icon name={icon} tone={isLive ? tone : 'quiet'} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-start justify-between gap-x-3">
                    <Text weight="semibold" numberOfLines={onOpen && 2} className="min-w-[45%] flex-1">
                        {item.title}
                    </Text>
                    {figure}
                </View>
                {children}
                <SenderNote item={item} />
            </View>
        </>
    );
    return (
        <Card
            role="group"
            aria-label={t(`needsYou.kinds.${item.kind}`, { title: item.title })}
            edge={isLive ? tone : 'quiet'}
        >
            <View className="flex-row flex-wrap gap-3 p-3">
                {onOpen ? (
                    <Pressable
                        role="button"
                        accessibilityHint={t('needsYou.opensMessage')}
                        onPress={onOpen}
                        className={`${TEXT_BLOCK} active:opacity-60`}
                    >
                        {text}
                    </Pressable>
                ) : (
                    <View className={TEXT_BLOCK}>{text}</View>
                )}
                {isLive && beside}
            </View>
            {!onOpen && facts && (
                <View className="mx-3 flex-row flex-wrap items-center gap-3 border-t border-divider py-3">{facts}</View>
            )}
            {isLive && actions && <View className="flex-row flex-wrap gap-2 px-3 pb-3">{actions}</View>}
            {dismissal && (
                <View className="mx-3 flex-row items-center border-t border-divider">
                    <Text size="small" tone="quiet" className="flex-1">
                        {dismissalText(item, dismissal)}
                    </Text>
                    <Button
                        variant="text"
                        className="-mr-2"
                        label={t('needsYou.putBack')}
                        onPress={() => putBack(item)}
                    />
                </View>
            )}
        </Card>
    );
}
