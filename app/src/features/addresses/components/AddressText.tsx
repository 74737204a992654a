import type { ComponentProps, ReactNode } from 'react';
import { Text } from '@/components/Text';

/** A whole address, with the part that its owner chose standing out. */
export function AddressText({ email, size, ...rest }: { email: string } & ComponentProps<typeof Text>): ReactNode {
    const at = email.lastIndexOf('@');
    return (
        <Text size={size} weight="semibold" {...rest}>
            {email.slice(0, at)}
            <Text size={size} tone="quiet">
                {email.slice(at)}
            </Text>
        </Text>
    );
}
