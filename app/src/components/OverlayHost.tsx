import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { closeOverlay, useFeedbackStore } from '@/stores/useFeedbackStore';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

/** One modal serves every dialog and sheet, since iOS cannot present one while another is leaving. */
export function OverlayHost(): ReactNode {
    const { t } = useTranslation();
    const overlay = useFeedbackStore((store) => store.overlay);
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const animation = useReducedMotion() ? 'none' : 'fade';
    if (!overlay) return null;

    const isSheet = overlay.placement === 'sheet';
    const isDocked = isSheet && !isWide;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={overlay.title ?? t('common.more')}
            animationType={animation}
            onRequestClose={closeOverlay}
        >
            <ThemeScope>
                <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
                    <View className={`flex-1 ${isDocked ? 'justify-end' : 'items-center justify-center px-6'}`}>
                        <View
                            className={`z-10 max-h-[85%] w-full bg-surface ${isDocked ? 'rounded-t-2xl' : 'max-w-[420px] rounded-2xl'}`}
                            style={{ paddingBottom: 8 + (isDocked ? insets.bottom : 0) }}
                        >
                            <View className="min-h-14 flex-row items-center justify-end pl-4 pr-1.5">
                                {overlay.title && (
                                    <Text
                                        role="heading"
                                        size="large"
                                        weight="bold"
                                        numberOfLines={3}
                                        className="flex-1 py-3"
                                    >
                                        {overlay.title}
                                    </Text>
                                )}
                                {isSheet && (
                                    <IconButton
                                        icon="close"
                                        tone="quiet"
                                        label={t('common.close')}
                                        onPress={closeOverlay}
                                    />
                                )}
                            </View>
                            <ScrollView key={overlay.id} keyboardShouldPersistTaps="handled">
                                {overlay.render(closeOverlay)}
                            </ScrollView>
                        </View>
                        <Pressable aria-hidden tabIndex={-1} onPress={closeOverlay} className="absolute inset-0" />
                    </View>
                </KeyboardAvoidingView>
            </ThemeScope>
        </Modal>
    );
}
