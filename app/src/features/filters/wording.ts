import { t } from 'i18next';
import { joined } from '@/services/formatting';
import type { SavedFilter } from '@/stores/useFilterStore';
import type { Named } from '@pfmail/common/record-names';

const TEXT_CONDITIONS = ['from', 'to', 'subjectContains'] as const;

export function describeConditions({ conditions }: SavedFilter): string {
    const { hasAttachment } = conditions;
    const parts = [
        ...TEXT_CONDITIONS.map((name) => conditions[name] && t(`filters.summary.${name}`, { text: conditions[name] })),
        hasAttachment !== undefined && t(hasAttachment ? 'filters.hasAttachment' : 'filters.summary.hasNoAttachment'),
    ];
    return joined(...parts);
}

/** `known` holds the labels and folders. One that has been deleted is passed over, as it is at delivery. */
export function describeActions({ actions }: SavedFilter, known: Named[]): string {
    const label = known.find(({ id }) => id === actions.labelId);
    const folder = known.find(({ id }) => id === actions.moveFolderId);
    const parts = [
        label && t('filters.summary.label', { name: label.name }),
        folder && t('filters.summary.moveTo', { name: folder.name }),
        actions.archive && t('mail.shelve.archived'),
        actions.star && t('mail.star'),
        actions.forwardTo && t('filters.summary.forwardTo', { address: actions.forwardTo }),
    ];
    return joined(...parts) || t('filters.summary.nothing');
}
