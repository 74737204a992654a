export interface ActionItemTables {
    actionItems: {
        id: string;
        userId: string;
        /** After this, the card shows only atop its messages. */
        listedUntil: number;
        /** After this, it cannot be in "Needs you". */
        neededUntil: number;
        sealed: Buffer;
    };
    /** Keyed hashes of what a card is found by: its messages, a UID, a biller, a tracking number. */
    actionItemKeys: { userId: string; itemId: string; digest: string; writtenAt: number };
    /** A keyed hash of each party that the user has had mail from or written to. */
    knownSenders: { userId: string; digest: string; firstMessageId: string };
}
