import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { Text } from '@/components/Text';
import { Field, TextField } from '@/components/TextField';
import { MAX_DISPLAY_NAME_LENGTH, MAX_SIGNATURE_LENGTH, type SenderIdentity } from '@pfmail/common/addresses';

interface IdentityFieldsProps {
    /** Null while no address is chosen. */
    email: string | null;
    identity: SenderIdentity;
    onChange: (identity: SenderIdentity) => void;
}

function MailPreview({ email, identity }: Omit<IdentityFieldsProps, 'onChange'>): ReactNode {
    const { t } = useTranslation();
    const name = identity.displayName.trim();
    return (
        <Field label={t('addresses.preview')}>
            <Card className="gap-3 p-4">
                {(name !== '' || email !== null) && (
                    <>
                        <View>
                            {name !== '' && <Text weight="semibold">{name}</Text>}
                            {email && (
                                <Text size="detail" tone="quiet">
                                    {email}
                                </Text>
                            )}
                        </View>
                        <Divider />
                    </>
                )}
                <View aria-hidden className="gap-2 py-1">
                    <View className="h-2 rounded-full bg-divider" />
                    <View className="h-2 w-3/5 rounded-full bg-divider" />
                </View>
                <Text>{identity.signature.trim()}</Text>
            </Card>
        </Field>
    );
}

/** The name and signature of one address. Once there is a signature, it is shown as a reader will meet it. */
export function IdentityFields({ email, identity, onChange }: IdentityFieldsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <TextField
                label={t('addresses.name')}
                value={identity.displayName}
                onChangeText={(typed) => onChange({ ...identity, displayName: typed.replace(/\s/g, ' ') })}
                maxLength={MAX_DISPLAY_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="name"
            />
            <TextField
                label={t('addresses.signature')}
                isOptional
                multiline
                value={identity.signature}
                onChangeText={(signature) => onChange({ ...identity, signature })}
                maxLength={MAX_SIGNATURE_LENGTH}
            />
            {identity.signature.trim() !== '' && <MailPreview email={email} identity={identity} />}
        </>
    );
}
