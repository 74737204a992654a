import type { Flag } from './flag';

export interface AccountTables {
    users: {
        id: string;
        issuer: string;
        accountSubject: string;
        createdAt: number;
        /** The mailbox's key, under the master key. */
        wrappedKey: Buffer;
        storedBytes: number;
        sealed: Buffer;
    };
    sessions: { tokenHash: string; userId: string; expiresAt: number };
    addresses: {
        id: string;
        userId: string;
        /** As its owner spells it. */
        local: string;
        folded: string;
        isDefault: Flag;
        disabled: Flag;
        sealed: Buffer;
    };
}
