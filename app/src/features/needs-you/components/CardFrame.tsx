/** What every kind of card shares: its edge, icon and title, what is said of its sender, and its way back. */
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MenuButton } from '@/components/MenuButton';
import { Text } from '@/components/Text';
import type { MenuItem } from '@/components/dialogs';
import type { ActionItem } from '@pfmail/common/action-items';
import type { Present } from '@pfmail/common/needs-you';
import { dismissalText, putBack } from '../dismissing';
import { Note } from './CardLines';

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

function SenderNote({ item, className }: { item: ActionItem; className?: string }): ReactNode {
    const { t } = useTranslation();
    const { party, isAuthenticated, isFirst } = item.sender;
    if (!isAuthenticated) {
        const text = t('needsYou.unverifiedSender', { party });
        return <Note icon="alert-circle" tone="error" text={text} className={className} />;
    }
    if (!isFirst || item.status === 'dismissed' || item.status === 'answered') return null;
    return <Note icon="person-add-outline" text={t('needsYou.firstSender', { party })} className={className} />;
}

interface CardFrameProps extends Omit<CardProps<ActionItem>, 'present'> {
    /** At the end of the title's line: an amount or a status. */
    figure?: ReactNode;
    /** A control beside the text. */
    beside?: ReactNode;
    /** Behind a button in the corner. */
    menu?: MenuItem[] | false;
    /** Labelled numbers, which only the message shows. */
    facts?: ReactNode;
    /** Left out once the card is dismissed or closed. */
    actions?: ReactNode;
}

export function CardFrame(props: PropsWithChildren<CardFrameProps>): ReactNode {
    const { item, onOpen, figure, beside, menu, facts, actions, children } = props;
    const { t } = useTranslation();
    const { icon, tone } = LOOKS[item.kind];
    const isLive = item.status !== 'dismissed';
    const dismissal = item.outcome ? undefined : item.dismissal;
    // A sender's domain is too long to share its line with a control.
    const isSenderBelow = isLive && Boolean(beside);
    const text = (
        <>
            <Icon name={icon} tone={isLive ? tone : 'quiet'} />
            <View className="flex-1 gap-0.5">
                <View
                    className={`flex-row flex-wrap items-start justify-between gap-x-3 ${isLive && menu ? 'pr-8' : ''}`}
                >
                    <Text weight="semibold" numberOfLines={onOpen && 2} className="min-w-[45%] flex-1">
                        {item.title}
                    </Text>
                    {figure}
                </View>
                {children}
                {!isSenderBelow && <SenderNote item={item} />}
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
                {isLive && menu && (
                    <MenuButton
                        title={item.title}
                        items={menu}
                        size={20}
                        className="absolute right-0 top-0"
                        label={t('needsYou.moreFor', { title: item.title })}
                    />
                )}
            </View>
            {isSenderBelow && <SenderNote item={item} className="-mt-2 mb-3 ml-[42px] mr-3" />}
            {!onOpen && facts && (
                <View className="mx-3 flex-row flex-wrap items-center gap-3 border-t border-divider py-3">{facts}</View>
            )}
            {isLive && actions && <View className="gap-2 px-3 pb-3">{actions}</View>}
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
