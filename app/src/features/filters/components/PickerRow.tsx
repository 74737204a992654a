import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/Rows';
import type { Named } from '@pfmail/common/record-names';

interface PickerRowProps {
    icon: IconName;
    label: string;
    clearLabel: string;
    chosen: Named | undefined;
    /** Asks for an id. Undefined if the user gave up. */
    pick: () => Promise<string | undefined>;
    onChange: (id: string | null) => void;
}

/** A filter's label or folder, which may be none. */
export function PickerRow({ icon, label, clearLabel, chosen, pick, onChange }: PickerRowProps): ReactNode {
    const { t } = useTranslation();
    const choose = async (): Promise<void> => {
        const id = await pick();
        if (id) onChange(id);
    };
    return (
        <LinkRow
            icon={icon}
            label={label}
            value={chosen?.name ?? t('filters.notSet')}
            onPress={choose}
            accessory={
                chosen && (
                    <IconButton icon="close" size={20} tone="quiet" label={clearLabel} onPress={() => onChange(null)} />
                )
            }
        />
    );
}
