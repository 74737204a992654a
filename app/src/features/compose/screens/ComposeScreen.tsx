import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { ErrorState, LoadingState } from '@/components/States';
import { useTask } from '@/hooks/useTask';
import type { ScreenProps } from '@/routes';
import { useCorrespondentStore } from '@/stores/useCorrespondentStore';
import type { Draft } from '@/stores/useDraftStore';
import { ComposeForm } from '../components/ComposeForm';
import { startingDraft } from '../starting';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
    const { t } = useTranslation();
    // Held from the start, since the form points the route at its draft once there is one.
    const [source] = useState(route.params);
    const [start, setStart] = useState<Draft>();
    const { run, error } = useTask();
    const loadCorrespondents = useCorrespondentStore((store) => store.load);

    const load = useCallback(() => void run(async () => setStart(await startingDraft(source))), [run, source]);
    useEffect(load, [load]);
    // Offline, the saved ones serve.
    useEffect(() => void loadCorrespondents().catch(() => undefined), [loadCorrespondents]);

    const title = t(`compose.titles.${source?.mode ?? 'new'}`);
    if (start) return <ComposeForm title={title} start={start} />;
    return (
        <DetailFrame exit="close" title={title}>
            {error ? <ErrorState text={error} onRetry={load} /> : <LoadingState />}
        </DetailFrame>
    );
}
