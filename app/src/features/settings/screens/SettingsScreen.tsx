import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import type { IconName } from '@/components/Icon';
import { LinkRow, SwitchRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { showMenu } from '@/components/dialogs';
import { AddressesRow } from '@/features/addresses/components/AddressesRow';
import { VacationRow } from '@/features/vacation/components/VacationRow';
import { useTask } from '@/hooks/useTask';
import { useAccountStore, useSettings } from '@/stores/useAccountStore';
import { THEME_CHOICES, useDeviceStore } from '@/stores/useDeviceStore';
import { useSessionStore } from '@/stores/useSessionStore';
import type { Settings } from '@pfmail/common/accounts';
import { signOut } from '../signOut';

function SettingSwitch({ name, icon }: { name: Exclude<keyof Settings, 'undoSeconds'>; icon: IconName }): ReactNode {
    const { t } = useTranslation();
    const changeSettings = useAccountStore((store) => store.changeSettings);
    return (
        <SwitchRow
            icon={icon}
            label={t(`settings.${name}`)}
            detail={t(`settings.${name}Detail`)}
            value={useSettings()[name]}
            onChange={(isOn) => changeSettings({ [name]: isOn })}
        />
    );
}

function DeviceSection(): ReactNode {
    const { t } = useTranslation();
    const theme = useDeviceStore((store) => store.theme);
    const isLocal = useSessionStore((store) => store.health?.mode === 'local');
    const leaving = useTask();
    const chooseTheme = (): void =>
        showMenu(
            t('settings.theme'),
            THEME_CHOICES.map((choice) => ({
                label: t(`settings.themes.${choice}`),
                endIcon: choice === theme ? 'checkmark' : null,
                onPress: () => useDeviceStore.setState({ theme: choice }),
            })),
        );
    return (
        <Section title={t('settings.device')} footer={isLocal ? t('settings.localServer') : undefined}>
            <LinkRow
                icon="contrast-outline"
                label={t('settings.theme')}
                value={t(`settings.themes.${theme}`)}
                onPress={chooseTheme}
            />
            <LinkRow
                icon="log-out-outline"
                label={t(leaving.isBusy ? 'settings.signingOut' : 'settings.signOut')}
                isDestructive
                endIcon={null}
                onPress={() => leaving.run(signOut)}
            />
        </Section>
    );
}

export function SettingsScreen(): ReactNode {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
        <DetailFrame exit="none" title={t('mail.tabs.settings')}>
            <Section title={t('settings.mail')}>
                <AddressesRow />
                <SettingSwitch name="groupCategories" icon="albums-outline" />
                <SettingSwitch name="assistantEnabled" icon="sparkles-outline" />
                <LinkRow
                    icon="funnel-outline"
                    label={t('filters.title')}
                    onPress={() => navigation.navigate('Filters')}
                />
                <VacationRow />
                <LinkRow
                    icon="ban-outline"
                    label={t('privacy.blockedSenders')}
                    onPress={() => navigation.navigate('BlockedSenders')}
                />
                <LinkRow
                    icon="download-outline"
                    label={t('exporting.title')}
                    onPress={() => navigation.navigate('Export')}
                />
            </Section>
            <Section title={t('settings.links')} footer={t('settings.linksFooter')}>
                <SettingSwitch name="linkCalendar" icon="calendar-outline" />
                <SettingSwitch name="linkNotes" icon="checkbox-outline" />
                <SettingSwitch name="linkDocs" icon="documents-outline" />
            </Section>
            <DeviceSection />
        </DetailFrame>
    );
}
