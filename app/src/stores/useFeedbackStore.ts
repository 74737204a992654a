/** What the app says to the user from anywhere: a toast, banners, and one dialog or sheet at a time. */
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { newId } from '@/services/ids';
import { registerStore } from './registry';

export interface FeedbackAction {
    label: string;
    onPress: () => void;
}

export interface Toast {
    text: string;
    action?: FeedbackAction;
    durationMs?: number;
}

export interface Notice {
    /** The id of the record that it concerns. */
    about?: string;
    title?: string;
    text: string;
    tone?: 'accent' | 'warning' | 'error';
    action?: FeedbackAction;
}

export interface Overlay {
    placement: 'dialog' | 'sheet';
    title: string;
    render: (close: () => void) => ReactNode;
    /** Called however it closes. */
    onClose?: () => void;
}

interface FeedbackState {
    toast: (Toast & { id: string }) | null;
    notices: Notice[];
    overlay: (Overlay & { id: string }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, notices: [], overlay: null }));
registerStore(useFeedbackStore);

export function showToast(toast: Toast): void {
    useFeedbackStore.setState({ toast: { ...toast, id: newId() } });
}

export function hideToast(): void {
    useFeedbackStore.setState({ toast: null });
}

/** A banner under the header of whichever screen is in front, until the user dismisses it. */
export function showNotice(notice: Notice): void {
    useFeedbackStore.setState(({ notices }) => ({
        notices: [...notices.filter(({ title, text }) => title !== notice.title || text !== notice.text), notice],
    }));
}

export function dismissNotice(notice: Notice): void {
    useFeedbackStore.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
}

export function dismissNoticesAbout(id: string): void {
    useFeedbackStore.setState(({ notices }) => ({ notices: notices.filter(({ about }) => about !== id) }));
}

export function showOverlay(overlay: Overlay): void {
    closeOverlay();
    useFeedbackStore.setState({ overlay: { ...overlay, id: newId() } });
}

export function closeOverlay(): void {
    const { overlay } = useFeedbackStore.getState();
    useFeedbackStore.setState({ overlay: null });
    overlay?.onClose?.();
}
