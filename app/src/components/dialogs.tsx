/** Dialogs, sheets and menus, opened by a call from anywhere. OverlayHost shows them. */
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { showOverlay } from '@/stores/useFeedbackStore';
import { ButtonRow } from './ButtonRow';
import { LinkRow, type LinkRowProps } from './Rows';
import { Text } from './Text';

/** Shows any content until it calls `answer`. Undefined when the user closes it without one. */
export function ask<Answer = void>(
    placement: 'dialog' | 'sheet',
    title: string,
    render: (answer: (value: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
    return new Promise((resolve) => {
        showOverlay({
            placement,
            title,
            onClose: () => resolve(undefined),
            render: (close) =>
                render((value) => {
                    resolve(value);
                    close();
                }),
        });
    });
}

interface Question {
    title: string;
    /** What the question is about, shown above its detail. */
    subject?: ReactNode;
    detail?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export async function confirm(question: Question): Promise<boolean> {
    const { title, subject, detail, confirmLabel, cancelLabel, isDestructive } = question;
    const isConfirmed = await ask<boolean>('dialog', title, (answer) => (
        <View className="gap-4 px-4 pb-2">
            {subject}
            {detail && <Text tone="quiet">{detail}</Text>}
            <ButtonRow
                buttons={[
                    { label: cancelLabel ?? t('common.cancel'), onPress: () => answer(false) },
                    {
                        label: confirmLabel,
                        variant: isDestructive ? 'outlined' : 'filled',
                        isDestructive,
                        onPress: () => answer(true),
                    },
                ]}
            />
        </View>
    ));
    return isConfirmed ?? false;
}

export type MenuItem = Omit<LinkRowProps, 'accessory'>;

/** A bottom sheet of actions. Items that are false are left out. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
    showOverlay({
        placement: 'sheet',
        title,
        render: (close) =>
            items.map((item, index) => {
                if (!item) return null;
                const choose = (): void => {
                    close();
                    item.onPress();
                };
                return <LinkRow key={index} endIcon={null} {...item} onPress={choose} />;
            }),
    });
}
