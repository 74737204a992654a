import { boolean, object, string, type InferType } from 'yup';
import { oneLineSchema } from './fields';

export interface Address {
    id: string;
    userId: string;
    /** In its owner's spelling. */
    email: string;
    displayName: string;
    signature: string;
    isDefault: boolean;
    /** Turned off: mail to it is refused, but it stays its owner's. */
    disabled: boolean;
}

/** The rule that a local part breaks, named so that the app can put it in the user's language. */
export type AddressProblem =
    | 'other-domain'
    | 'bad-character'
    | 'too-long'
    | 'bad-start'
    | 'double-separator'
    | 'too-short'
    | 'bad-end'
    | 'reserved';

export type Unavailability = AddressProblem | 'taken' | 'yours';

/** The answer of `GET /addresses/check`. */
export interface AddressCheck {
    available: boolean;
    reason?: Unavailability;
    /** Three free local parts when this one is not available. */
    suggestions: string[];
}

export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MAX_SIGNATURE_LENGTH = 2000;
/** The longest address there can be (RFC 5321 §4.5.3.1.3), so that any pasted one gets a proper answer. */
export const MAX_TYPED_LENGTH = 254;

const typedSchema = string().max(MAX_TYPED_LENGTH);
const nameSchema = string().max(MAX_DISPLAY_NAME_LENGTH);
const identityFields = {
    displayName: nameSchema.concat(oneLineSchema).label('A name'),
    signature: string().max(MAX_SIGNATURE_LENGTH),
};

/** The query of `GET /addresses/check`. Suggestions are made from `name`, or else from the account's name. */
export const addressQuerySchema = object({ local: typedSchema, name: nameSchema });
export type AddressQuery = InferType<typeof addressQuerySchema>;

/** The body of `POST /addresses`. */
export const addressClaimSchema = object({ local: typedSchema.defined(), ...identityFields });
export type AddressClaim = InferType<typeof addressClaimSchema>;

/** The body of `PATCH /addresses/:id`. */
export const addressChangeSchema = object({
    ...identityFields,
    isDefault: boolean().isTrue('Make another address the default instead.'),
    disabled: boolean(),
});
export type AddressChange = InferType<typeof addressChangeSchema>;

/** Who mail from an address says it is from, and how it signs off. */
export type SenderIdentity = Pick<Address, 'displayName' | 'signature'>;

/** Spellings that differ only in case, dots, hyphens or a +tag are one address. */
export function foldLocalPart(local: string): string {
    return local.toLowerCase().replace(/\+.*|[.-]/gs, '');
}
