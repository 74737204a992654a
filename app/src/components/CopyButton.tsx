import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/stores/useFeedbackStore';
import { Button } from './Button';

export function CopyButton({ value, accessibilityLabel }: { value: string; accessibilityLabel?: string }): ReactNode {
    const { t } = useTranslation();
    const copy = async (): Promise<void> => {
        showToast({ text: t((await setStringAsync(value)) ? 'common.copied' : 'common.unexpected') });
    };
    return (
        <Button icon="copy-outline" label={t('common.copy')} accessibilityLabel={accessibilityLabel} onPress={copy} />
    );
}
