/** The three kinds of screen: a list, details, and a form. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldInView } from '@/hooks/useFocusedFieldInView';
import { useTask } from '@/hooks/useTask';
import { Banner } from './Banner';
import { Button } from './Button';
import { Header, type HeaderProps } from './Header';
import { StatusBanners } from './StatusBanners';
import { confirm } from './dialogs';

interface FrameProps extends HeaderProps {
    /** For a pane beside a list, which shows them already. */
    hidesBanners?: boolean;
}

/** A header and the banners, over content that scrolls by itself. Without a title or actions there is no header. */
export function ListFrame({ hidesBanners, children, ...header }: PropsWithChildren<FrameProps>): ReactNode {
    const insets = useSafeAreaInsets();
    const hasHeader = header.exit !== 'none' || Boolean(header.title || header.actions);
    return (
        // The keyboard covers the home bar, so the room that is kept for the bar may lie under it.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} className="flex-1 bg-page">
            {hasHeader ? <Header {...header} /> : <View style={{ height: insets.top }} />}
            {!hidesBanners && <StatusBanners />}
            <View className="flex-1">{children}</View>
        </KeyboardAvoidingView>
    );
}

interface DetailFrameProps extends FrameProps {
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    /** On a wide window, a form reads better in a narrow column. */
    isNarrow?: boolean;
}

/** A scrolling column with margins and gaps. */
export function DetailFrame({ footer, isNarrow, children, ...frame }: PropsWithChildren<DetailFrameProps>): ReactNode {
    const insets = useSafeAreaInsets();
    const column = `w-full self-center ${isNarrow ? 'max-w-[520px]' : 'max-w-[760px]'}`;
    const fieldInView = useFocusedFieldInView();
    return (
        <ListFrame {...frame}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow" {...fieldInView}>
                <View className={`grow gap-3 p-4 ${column}`} style={{ marginBottom: footer ? 0 : insets.bottom }}>
                    {children}
                </View>
            </ScrollView>
            {footer && (
                <View className="border-t border-divider bg-surface" style={{ paddingBottom: insets.bottom }}>
                    <View className={`gap-2 px-4 py-2.5 ${column}`}>{footer}</View>
                </View>
            )}
        </ListFrame>
    );
}

interface FormFrameProps extends FrameProps {
    /** Leaving then asks first. */
    isDirty: boolean;
    submitLabel: string;
    canSubmit?: boolean;
    /** Nothing is submitted unless this gives true. */
    confirmFirst?: () => Promise<boolean>;
    /** The screen closes when this ends, unless it returns false. If it throws, a banner says why. */
    onSubmit: () => Promise<boolean | void> | boolean | void;
}

export function FormFrame(props: PropsWithChildren<FormFrameProps>): ReactNode {
    const { isDirty, submitLabel, canSubmit = true, confirmFirst, onSubmit, children, ...frame } = props;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { run, isBusy, error } = useTask();
    const isSaved = useRef(false);

    const confirmDiscard = (): Promise<boolean> =>
        confirm({
            title: t('common.discardTitle'),
            detail: t('common.discardDetail'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        });
    usePreventRemove(isDirty, async ({ data }) => {
        if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    const submit = async (): Promise<void> => {
        isSaved.current = (await onSubmit()) !== false;
        if (isSaved.current && navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    };
    const press = async (): Promise<void> => {
        if (!confirmFirst || (await confirmFirst())) await run(submit);
    };
    const footer = (
        <>
            {error && <Banner tone="error" text={error} />}
            <Button variant="filled" label={submitLabel} isBusy={isBusy} disabled={!canSubmit} onPress={press} />
        </>
    );
    return (
        <DetailFrame {...frame} isNarrow footer={footer}>
            <View className="grow gap-5">{children}</View>
        </DetailFrame>
    );
}
