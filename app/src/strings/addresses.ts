export const addresses = {
    setupTitle: 'Choose your address',
    setupTagline: 'It is free, and yours for good.',
    address: 'Address',
    signature: 'Signature',
    claim: 'Claim',
} as const;
