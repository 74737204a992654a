import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ComposeMode } from '@/routes';
import { formatMoment } from '@/services/formatting';
import type { Message } from '@pfmail/common/messages';
import { cancelSend } from '../sending';

export function MessageFooter({ message, onLeave }: { message: Message; onLeave: () => void }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, state, to, cc } = message;
    const compose = (mode: ComposeMode): void => navigation.navigate('Compose', { mode, id });

    if (state === 'scheduled') {
        return (
            <>
                <Text tone="quiet">{t('compose.scheduled', { moment: formatMoment(message.receivedAt) })}</Text>
                <Button label={t('compose.cancelSend')} onPress={() => cancelSend(id)} />
            </>
        );
    }
    if (state === 'draft') {
        // Sending replaces the draft, so its view must not be left underneath.
        const edit = (): void => {
            onLeave();
            compose('draft');
        };
        return <Button variant="filled" icon="create-outline" label={t('compose.edit')} onPress={edit} />;
    }
    const hasOthers = to.length + cc.length > 1;
    return (
        <View className="flex-row flex-wrap gap-2">
            <Button className="grow" label={t('compose.reply')} onPress={() => compose('reply')} />
            {hasOthers && <Button className="grow" label={t('compose.replyAll')} onPress={() => compose('replyAll')} />}
            <Button className="grow" label={t('compose.forward')} onPress={() => compose('forward')} />
        </View>
    );
}
