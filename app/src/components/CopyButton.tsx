import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { showToast } from '@/stores/useFeedbackStore';
import { Button } from './Button';

export async function copyText(text: string): Promise<void> {
    showToast({ text: t((await setStringAsync(text)) ? 'common.copied' : 'common.unexpected') });
}

export function CopyButton({ value, accessibilityLabel }: { value: string; accessibilityLabel?: string }): ReactNode {
    return (
        <Button
            icon="copy-outline"
            label={t('common.copy')}
            accessibilityLabel={accessibilityLabel}
            onPress={() => copyText(value)}
        />
    );
}
