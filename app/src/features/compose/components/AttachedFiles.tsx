import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatBytes } from '@/services/formatting';
import { abandonUpload, upload, useUploadStore, type AttachedFile } from '@/stores/useUploadStore';

function FileRow({ file, onRemove }: { file: AttachedFile; onRemove: () => void }): ReactNode {
    const { t } = useTranslation();
    const { filename: name } = file;
    const status = useUploadStore((uploads) => uploads[file.id]);
    // A failure shows through the store.
    const start = useCallback(() => void upload(file).catch(() => undefined), [file]);
    useEffect(start, [start]);
    const remove = (): void => {
        abandonUpload(file);
        onRemove();
    };

    return (
        <View className="min-h-[52px] flex-row items-center py-2 pl-4 pr-1">
            <Icon name="attach" size={22} tone="accent" />
            <View className="flex-1 pl-3">
                <Text weight="medium" numberOfLines={2}>
                    {name}
                </Text>
                <Text size="small" tone={status?.error ? 'error' : 'quiet'}>
                    {status?.error ? t('compose.notUploaded', { reason: status.error }) : formatBytes(file.sizeBytes)}
                </Text>
                {status && !status.error && (
                    <ProgressBar label={t('compose.uploading', { name })} progress={status.progress} />
                )}
            </View>
            {status?.error && <IconButton icon="refresh" label={t('compose.uploadAgain', { name })} onPress={start} />}
            <IconButton icon="close" size={20} label={t('compose.remove', { name })} onPress={remove} />
        </View>
    );
}

interface AttachedFilesProps {
    files: AttachedFile[];
    onChange: (files: AttachedFile[]) => void;
}

export function AttachedFiles({ files, onChange }: AttachedFilesProps): ReactNode {
    if (files.length === 0) return null;
    return (
        <Section>
            {files.map((file) => (
                <FileRow key={file.id} file={file} onRemove={() => onChange(files.filter((other) => other !== file))} />
            ))}
        </Section>
    );
}
