import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Divider } from '@/components/Card';
import { PullToRefresh } from '@/components/PullToRefresh';
import { LoadingState } from '@/components/States';
import { useLimitAtStart } from '@/hooks/useLimitAtStart';
import { useTask } from '@/hooks/useTask';
import { refreshStores } from '@/stores/registry';
import type { MessageRow } from '@pfmail/common/messages';
import { MessageListRow } from './MessageListRow';

/** Of a row without a snippet, in small text. */
const LEAST_ROW_HEIGHT = 56;

interface MessageListProps {
    rows: MessageRow[];
    /** Scrolls with the rows, inside their margins. */
    header?: ReactNode;
    empty?: ReactElement;
    /** Given while there is another page, which is loaded as the end comes near. */
    loadMore?: () => Promise<void>;
}

/** Any rows, drawn as one card. */
export function MessageList({ rows, header, empty, loadMore }: MessageListProps): ReactNode {
    const { t } = useTranslation();
    const refresh = useTask();
    const more = useTask();
    const { ref: headerRef, limit } = useLimitAtStart(1, LEAST_ROW_HEIGHT);
    const isCutShort = limit < rows.length;
    const lastIndex = rows.length - 1;
    const renderItem = useCallback<ListRenderItem<MessageRow>>(
        ({ item, index }) => (
            <View
                className={`mx-4 overflow-hidden bg-surface ${index === 0 ? 'rounded-t-xl' : ''} ${index === lastIndex ? 'rounded-b-xl' : ''}`}
            >
                <MessageListRow row={item} />
                {/* It adds no height, since the list would overlook one pixel's difference from the first row. */}
                {index > 0 && <Divider className="absolute inset-x-0 top-0" />}
            </View>
        ),
        [lastIndex],
    );
    const onEndReached = (): void => {
        if (loadMore && !isCutShort && !more.isBusy) void more.run(loadMore);
    };
    const footer = more.error ? (
        <Banner tone="error" text={more.error} action={{ label: t('common.retry'), onPress: onEndReached }} />
    ) : (
        more.isBusy && <LoadingState />
    );
    return (
        <FlashList
            data={isCutShort ? rows.slice(0, limit) : rows}
            keyExtractor={(row) => row.id}
            renderItem={renderItem}
            ListHeaderComponent={
                <View ref={headerRef} className="px-4 pt-3">
                    {header}
                </View>
            }
            ListFooterComponent={<View className="px-4 pb-14 pt-3">{loadMore && footer}</View>}
            ListEmptyComponent={empty}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            // New mail should come into view at the top, which holding the first row in place would prevent.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={<PullToRefresh refreshing={refresh.isBusy} onRefresh={() => refresh.run(refreshStores)} />}
        />
    );
}
