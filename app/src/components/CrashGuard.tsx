import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { DetailFrame } from './Frames';
import type { HeaderProps } from './Header';
import { EmptyState } from './States';

/** A screen that throws while it is drawn says so, and can be left. Without this, the whole app would end. */
export class CrashGuard extends Component<PropsWithChildren<Pick<HeaderProps, 'exit'>>> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError(): CrashGuard['state'] {
        return { hasCrashed: true };
    }

    override render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        const retry = { label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) };
        return (
            <DetailFrame exit={this.props.exit}>
                <EmptyState icon="alert-circle-outline" title={t('common.notShown')} action={retry} />
            </DetailFrame>
        );
    }
}
