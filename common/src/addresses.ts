export interface Address {
    id: string;
    userId: string;
    email: string;
    displayName: string;
    signature: string;
    isDefault: boolean;
    disabled: boolean;
}

/** The answer of `GET /addresses/check`. Suggestions are local parts. */
export interface AddressCheck {
    available: boolean;
    reason?: string;
    suggestions: string[];
}

/** Spellings that differ only in case, dots, hyphens or a +tag are one address. */
export function foldLocalPart(local: string): string {
    return local.toLowerCase().replace(/\+.*|[.-]/gs, '');
}
