import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { MenuButton } from '@/components/MenuButton';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { deleteLabel, editLabel } from '@/features/labels/editing';
import { useFolderStore } from '@/stores/useFolderStore';
import { useLabelStore } from '@/stores/useLabelStore';
import { labelList } from '@pfmail/common/message-lists';
import { deleteFolder, editFolder } from '../editing';
import { STATE_ICONS } from '../icons';

const BUILT_IN_LISTS = ['snoozed', 'draft', 'scheduled', 'sent', 'archived', 'junk', 'trash'] as const;

interface OptionsProps {
    name: string;
    editText: string;
    onEdit: () => void;
    onDelete: () => void;
}

function Options({ name, editText, onEdit, onDelete }: OptionsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <MenuButton
            title={name}
            label={t('folders.options', { name })}
            items={[
                { icon: 'pencil-outline', label: editText, onPress: onEdit },
                { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: onDelete },
            ]}
        />
    );
}

export function FoldersScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const folders = useFolderStore((store) => store.items);
    const labels = useLabelStore((store) => store.items);
    const open = (list: string): void => navigation.navigate('MessageList', { list });
    return (
        <DetailFrame exit="none" title={t('mail.tabs.folders')}>
            <Section>
                <LinkRow
                    icon="ticket-outline"
                    label={t('bookings.title')}
                    onPress={() => navigation.navigate('Bookings')}
                />
                {BUILT_IN_LISTS.map((list) => (
                    <LinkRow
                        key={list}
                        icon={STATE_ICONS[list]}
                        label={t(`mail.lists.${list}`)}
                        onPress={() => open(list)}
                    />
                ))}
            </Section>
            <Section title={t('folders.title')}>
                {folders.map((folder) => (
                    <LinkRow
                        key={folder.id}
                        icon="folder-outline"
                        label={folder.name}
                        onPress={() => open(folder.id)}
                        accessory={
                            <Options
                                name={folder.name}
                                editText={t('folders.rename')}
                                onEdit={() => editFolder(folder)}
                                onDelete={() => deleteFolder(folder)}
                            />
                        }
                    />
                ))}
                <LinkRow icon="add" label={t('folders.new')} endIcon={null} onPress={editFolder} />
            </Section>
            <Section title={t('labels.title')}>
                {labels.map((label) => (
                    <LinkRow
                        key={label.id}
                        icon="pricetag"
                        iconColour={label.colour}
                        label={label.name}
                        onPress={() => open(labelList(label.id))}
                        accessory={
                            <Options
                                name={label.name}
                                editText={t('labels.edit')}
                                onEdit={() => editLabel(label)}
                                onDelete={() => deleteLabel(label)}
                            />
                        }
                    />
                ))}
                <LinkRow icon="add" label={t('labels.new')} endIcon={null} onPress={editLabel} />
            </Section>
        </DetailFrame>
    );
}
