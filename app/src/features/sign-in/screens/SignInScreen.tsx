import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailFrame } from '@/components/Frames';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useTask } from '@/hooks/useTask';
import { useAccountStore } from '@/stores/useAccountStore';
import { serverUrl, useDeviceStore } from '@/stores/useDeviceStore';
import { useSessionStore } from '@/stores/useSessionStore';
import logo from '../../../../assets/logo.png';
import { authorise } from '../authorise';

const PROMISES = [
    { icon: 'sparkles', tone: 'accent', text: 'signIn.needsYou' },
    { icon: 'shield-checkmark', tone: 'success', text: 'signIn.noTracking' },
    { icon: 'eye-off', tone: 'warning', text: 'signIn.noAds' },
] as const;
const HTTP_ORIGIN = /^https?:\/\/[^\s/?#@]+$/;

function Welcome(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="gap-3">
            <Image aria-hidden source={logo} className="mb-2 self-center" style={{ width: 72, height: 72 }} />
            <Text role="heading" size="display" weight="bold" className="text-center">
                {t('common.appName')}
            </Text>
            <Text tone="quiet" className="px-6 text-center">
                {t('signIn.tagline')}
            </Text>
            <Card className="mt-4 gap-4 p-4">
                {PROMISES.map(({ icon, tone, text }) => (
                    <View key={text} className="flex-row items-center gap-3">
                        <Icon name={icon} tone={tone} />
                        <Text size="detail" className="flex-1">
                            {t(text)}
                        </Text>
                    </View>
                ))}
            </Card>
        </View>
    );
}

export function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const { health, loadHealth } = useSessionStore();
    const hasExpired = useAccountStore((store) => store.user !== null);
    const { run, isBusy, error } = useTask();
    const [server, setServer] = useState(serverUrl);
    const [isServerInvalid, setServerInvalid] = useState(false);
    const choosesServer = Platform.OS !== 'web';

    useEffect(() => {
        if (serverUrl()) void run(loadHealth);
    }, [run, loadHealth]);

    const signIn = (): void => {
        const origin = server.trim().toLowerCase().replace(/\/$/, '');
        if (choosesServer && !HTTP_ORIGIN.test(origin)) return setServerInvalid(true);
        if (choosesServer && origin !== serverUrl()) useDeviceStore.setState({ chosenServerUrl: origin });
        setServerInvalid(false);
        // Asking the server first turns a dead address into a banner here, and not an error page in a browser.
        // A browser asks only once, since it blocks a pop-up that comes too long after the tap.
        void run(!choosesServer && health ? authorise : () => loadHealth().then(authorise));
    };
    const retry = { label: t('common.retry'), onPress: signIn };

    return (
        <DetailFrame exit="none" hidesBanners>
            <View className="w-full max-w-[420px] grow gap-3 self-center">
                <View className="grow justify-center py-6">
                    <Welcome />
                </View>
                {error && <Banner tone="error" title={t('signIn.failed')} text={error} action={retry} />}
                {!error && hasExpired && <Banner tone="warning" text={t('signIn.expired')} action={retry} />}
                {health?.mode === 'local' && <Banner icon="laptop-outline" text={t('signIn.local')} />}
                {choosesServer && (
                    <TextField
                        label={t('signIn.server')}
                        hint={t('signIn.serverHint')}
                        error={isServerInvalid ? t('signIn.serverInvalid') : null}
                        value={server}
                        onChangeText={setServer}
                        onSubmitEditing={signIn}
                        inputMode="url"
                        autoCapitalize="none"
                        autoCorrect={false}
                    />
                )}
                <Button variant="filled" label={t('signIn.button')} isBusy={isBusy} onPress={signIn} />
                <Text size="small" tone="quiet" className="text-center">
                    {t('signIn.account')}
                </Text>
            </View>
        </DetailFrame>
    );
}
