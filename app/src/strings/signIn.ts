export const signIn = {
    tagline: 'Free mail that shows what needs you, and tells senders nothing.',
    needsYou: 'Invitations, bills and parcels rise to the top',
    noTracking: 'Trackers are removed before you open anything',
    noAds: 'No ads, and your mail is never sold',
    button: 'Sign in',
    account: 'One account for mail, calendar, notes and documents.',
    local: 'This is a local server. Signing in needs no password, and mail stays on that computer.',
    failed: 'Sign-in did not finish.',
    expired: 'Your session has ended. Sign in again to carry on; unsent changes are kept.',
    server: 'Server address',
    serverHint: 'Such as https://mail.example.org',
    serverInvalid: 'Enter an address that starts with https://',
} as const;
