import { t } from 'i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { CopyButton } from '@/components/CopyButton';
import { Text } from '@/components/Text';
import { ask } from '@/components/dialogs';
import { showToast } from '@/stores/useFeedbackStore';

const OPENABLE_PROTOCOLS = ['https:', 'http:', 'mailto:', 'tel:'];

/** Shows where a link really leads, whatever its text said, and opens it only if the user agrees. */
export async function confirmLink(href: string): Promise<void> {
    const url = URL.canParse(href) ? new URL(href) : undefined;
    if (!url || !OPENABLE_PROTOCOLS.includes(url.protocol)) return;
    const isConfirmed = await ask<boolean>('sheet', t('mail.link.title'), (answer) => (
        <View className="gap-3 px-4 pb-2">
            <View className="gap-1 rounded-lg bg-page p-3">
                <Text size="small" tone="quiet">
                    {t('mail.link.leadsTo')}
                </Text>
                <Text size="large" weight="bold">
                    {url.hostname || url.pathname}
                </Text>
                <Text size="small" tone="quiet" numberOfLines={4} selectable>
                    {url.href}
                </Text>
            </View>
            {url.hostname !== '' && (
                <Text size="small" tone="quiet">
                    {t('mail.link.privacy')}
                </Text>
            )}
            <View className="flex-row gap-2">
                <CopyButton value={url.href} />
                <Button variant="filled" className="flex-1" label={t('mail.link.open')} onPress={() => answer(true)} />
            </View>
        </View>
    ));
    if (isConfirmed) await Linking.openURL(url.href).catch(() => showToast({ text: t('common.unexpected') }));
}
