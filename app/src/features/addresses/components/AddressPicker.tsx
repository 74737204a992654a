import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { cleanLocalPart } from '@pfmail/common/address-rules';
import { MAX_TYPED_LENGTH } from '@pfmail/common/addresses';
import type { AddressStatus, LiveCheck } from '../hooks/useAddressCheck';
import { AddressText } from './AddressText';
import { CheckStatus, type StatusTone } from './CheckStatus';

/** A generous width for one character of the field, and what the field's own edges take. */
const CHARACTER_WIDTH = 9.5;
const FIELD_EDGES = 34;

/** Nearly every good address passes through these on its way, so while typing they are advice and not errors. */
const UNFINISHED: AddressStatus[] = ['too-short', 'bad-end'];

const CALM_TONES = { untouched: 'quiet', checking: 'quiet', free: 'success', unknown: 'warning' } as const;
const isCalm = (status: AddressStatus): status is keyof typeof CALM_TONES => status in CALM_TONES;

interface OfferProps {
    email: string;
    isKnownFree: boolean;
    onPress: () => void;
}

function Offer({ email, isKnownFree, onPress }: OfferProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Pressable
            role="button"
            aria-label={t('addresses.use', { email })}
            onPress={onPress}
            className="min-h-[46px] flex-row items-center gap-3 rounded-lg bg-surface px-3 py-2 active:opacity-60"
        >
            <AddressText email={email} className="min-w-0 flex-1" />
            {isKnownFree ? <Icon name="checkmark-circle" tone="success" /> : <Icon name="arrow-up" tone="accent" />}
        </Pressable>
    );
}

interface AddressPickerProps {
    local: string;
    mailDomain: string;
    check: LiveCheck;
    onChange: (local: string) => void;
}

/** The address field, what the live check says of it, and addresses to take with one tap. */
export function AddressPicker({ local, mailDomain, check, onChange }: AddressPickerProps): ReactNode {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(Infinity);
    const [isTyping, setTyping] = useState(false);

    const { status } = check;
    const email = `${local}@${mailDomain}`;
    const fitsInField = local === '' || email.length * CHARACTER_WIDTH * fontScale < width - FIELD_EDGES;
    const isUnfinished = isTyping && UNFINISHED.includes(status);
    const nearest = isUnfinished ? null : check.nearest;
    const offers = nearest ? [nearest] : check.suggestions;

    const problemTone: StatusTone = isUnfinished ? 'quiet' : 'error';
    const tone = isCalm(status) ? CALM_TONES[status] : problemTone;
    const wording = isCalm(status) ? t(`addresses.${status}`, { email }) : t(`addresses.unavailable.${status}`);
    const verdict = status === 'free' && !fitsInField ? t('addresses.freeAsShown') : wording;
    const introducesOffers = offers.length > 0 && (status === 'untouched' || tone === 'error');
    const introduction = t(nearest ? 'addresses.nearest' : 'addresses.freeIdeas');

    return (
        <View className="gap-2" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <TextField
                label={t('addresses.address')}
                value={local}
                onChangeText={(typed) => onChange(cleanLocalPart(typed, mailDomain))}
                onFocus={() => setTyping(true)}
                onBlur={() => setTyping(false)}
                isInvalid={tone === 'error'}
                end={fitsInField && <Text tone="quiet">@{mailDomain}</Text>}
                maxLength={MAX_TYPED_LENGTH}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
            />
            {!fitsInField && <AddressText email={email} size="detail" />}
            <View className="flex-row items-center">
                <CheckStatus
                    text={introducesOffers ? `${verdict} ${introduction}` : verdict}
                    tone={tone}
                    isBusy={status === 'checking'}
                />
                {status === 'unknown' && <Button variant="text" label={t('common.retry')} onPress={check.checkAgain} />}
            </View>
            {offers.map((offer) => (
                <Offer
                    key={offer}
                    email={`${offer}@${mailDomain}`}
                    isKnownFree={!nearest}
                    onPress={() => onChange(offer)}
                />
            ))}
        </View>
    );
}
