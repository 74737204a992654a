import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';

export function ComposeButton(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="create-outline"
            tone="accent"
            label={t('compose.compose')}
            onPress={() => navigation.navigate('Compose')}
        />
    );
}
