import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/States';
import { useIsWide } from '@/hooks/useIsWide';
import { ReadingPaneContext } from '../hooks/useOpenMessage';
import { MessageView } from './MessageView';

/** Wraps a list screen. On a wide window its messages open beside it. */
export function WithReadingPane({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const isWide = useIsWide();
    const [shownId, show] = useState<string | null>(null);
    const pane = useMemo(() => (isWide ? { shownId, show } : null), [isWide, shownId]);
    return (
        <View className="flex-1 flex-row bg-page">
            <View className={isWide ? 'w-[390px] border-r border-divider' : 'flex-1'}>
                <ReadingPaneContext value={pane}>{children}</ReadingPaneContext>
            </View>
            {isWide && (
                <View className="flex-1">
                    {shownId ? (
                        <MessageView key={shownId} id={shownId} isPane onLeave={() => show(null)} />
                    ) : (
                        <View className="flex-1 justify-center pb-20">
                            <EmptyState icon="mail-open-outline" title={t('mail.chooseMessage')} />
                        </View>
                    )}
                </View>
            )}
        </View>
    );
}
