import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Card';
import { Text } from '@/components/Text';

interface HeaderLineProps {
    label: string;
    /** A button. */
    end?: ReactNode;
}

/** One of From, To, Cc, Bcc and Subject, with its label beside it. */
export function HeaderLine({ label, end, children }: PropsWithChildren<HeaderLineProps>): ReactNode {
    return (
        <>
            <View className={`flex-row items-start gap-x-2 pl-4 ${end ? '' : 'pr-4'}`}>
                <View className="min-h-12 min-w-10 justify-center">
                    <Text tone="quiet">{label}</Text>
                </View>
                <View className="min-h-12 min-w-0 flex-1 justify-center">{children}</View>
                {end && <View className="-ml-2 pt-0.5">{end}</View>}
            </View>
            <Divider className="ml-4" />
        </>
    );
}
