import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { closeOverlay, useFeedbackStore, type Overlay } from '@/stores/useFeedbackStore';
import { IconButton } from './IconButton';
import { OverlayLayer } from './OverlayLayer';
import { Text } from './Text';

function Panel({ overlay }: { overlay: Overlay & { id: string } }): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const isSheet = overlay.placement === 'sheet';
    const isDocked = isSheet && !isWide;
    return (
        <View className={`flex-1 bg-scrim ${isDocked ? 'justify-end' : 'items-center justify-center px-6'}`}>
            <View
                className={`z-10 max-h-[85%] w-full bg-surface ${isDocked ? 'rounded-t-2xl' : 'max-w-[420px] rounded-2xl'}`}
                style={{ paddingBottom: 8 + (isDocked ? insets.bottom : 0) }}
            >
                <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
                    <Text role="heading" size="large" weight="bold" numberOfLines={3} className="flex-1 py-3">
                        {overlay.title}
                    </Text>
                    {isSheet && (
                        <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={closeOverlay} />
                    )}
                </View>
                <ScrollView key={overlay.id} keyboardShouldPersistTaps="handled">
                    {overlay.render(closeOverlay)}
                </ScrollView>
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={closeOverlay} className="absolute inset-0" />
        </View>
    );
}

/** Shows the one dialog or sheet over its children. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
    const overlay = useFeedbackStore((store) => store.overlay);
    return (
        <OverlayLayer cover={overlay && <Panel overlay={overlay} />} label={overlay?.title} onClose={closeOverlay}>
            {children}
        </OverlayLayer>
    );
}
