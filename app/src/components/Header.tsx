import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
    title?: string;
    /** How the screen is left. A tab has no way out. */
    exit?: 'back' | 'close' | 'none';
    /** IconButtons, at the end. */
    actions?: ReactNode;
}

export function Header({ title, exit = 'back', actions }: HeaderProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    return (
        <View className="border-b border-divider bg-surface" style={{ paddingTop: insets.top }}>
            <View className="min-h-14 flex-row items-center px-1.5">
                <View className="min-w-11 flex-1 flex-row">
                    {exit !== 'none' && (
                        <IconButton
                            icon={exit === 'back' ? 'chevron-back' : 'close'}
                            tone="accent"
                            label={t(`common.${exit}`)}
                            onPress={navigation.goBack}
                        />
                    )}
                </View>
                {title && (
                    <Text role="heading" size="large" weight="bold" numberOfLines={1} className="max-w-[50%]">
                        {title}
                    </Text>
                )}
                <View className="min-w-11 flex-1 flex-row items-center justify-end">{actions}</View>
            </View>
        </View>
    );
}
