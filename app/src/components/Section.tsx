import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from './Card';
import { Text } from './Text';

/** A card of rows with dividers between them, under a heading. */
export function Section({
    title,
    footer,
    children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactNode {
    return (
        <View className="gap-2">
            {title && (
                <Text role="heading" aria-level={2} size="detail" weight="semibold" tone="quiet" className="px-1 pt-2">
                    {title}
                </Text>
            )}
            <Card>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={isValidElement(row) ? row.key : index}>
                        {index > 0 && <Divider className="ml-4" />}
                        {row}
                    </Fragment>
                ))}
            </Card>
            {footer && (
                <Text size="small" tone="quiet" className="px-1">
                    {footer}
                </Text>
            )}
        </View>
    );
}
