export interface BookingTables {
    bookingNotes: {
        /** Its message's id. */
        id: string;
        userId: string;
        /** After this, its bookings show only atop the message. */
        listedUntil: number;
        sealed: Buffer;
    };
    /** Keyed hashes of what a note is found by: its sender, with a reference or a day. */
    bookingKeys: { userId: string; noteId: string; digest: string };
}
