import { boolean, number, object, string, type InferType } from 'yup';
import type { Instant } from './api';
import { oneLineSchema } from './fields';
import { isTimeZone } from './time';

export interface Settings {
    groupCategories: boolean;
    assistantEnabled: boolean;
    linkCalendar: boolean;
    linkNotes: boolean;
    linkDocs: boolean;
    undoSeconds: number;
}

export const DEFAULT_SETTINGS: Settings = {
    groupCategories: false,
    assistantEnabled: true,
    linkCalendar: false,
    linkNotes: false,
    linkDocs: false,
    undoSeconds: 5,
};

export interface User {
    id: string;
    accountSubject: string;
    createdAt: Instant;
    /** The name that the account service gave, if any. */
    name: string | null;
    timeZone: string;
    settings: Settings;
    hasMailbox: boolean;
}

export interface Session {
    token: string;
    user: User;
}

/** Where the phone app is reopened after sign-in. The web app uses `/app/signed-in` on the server's origin. */
export const APP_SCHEME = 'pfmail';
export const SIGNED_IN_PATH = 'signed-in';

const timeZoneSchema = string().test(
    'time-zone',
    'timeZone must be an IANA time zone, such as Europe/Lisbon',
    (name) => name === undefined || isTimeZone(name),
);

export const undoSecondsSchema = number().integer().min(0).max(30);

/** The body of `POST /auth/session`. */
export const signInSchema = object({
    code: oneLineSchema.required().max(4096),
    codeVerifier: string().max(128),
    redirectUri: string().max(2048),
    timeZone: timeZoneSchema,
});
export type SignInRequest = InferType<typeof signInSchema>;

/** The body of `PATCH /me`. */
export const accountChangeSchema = object({
    timeZone: timeZoneSchema,
    settings: object({
        groupCategories: boolean(),
        assistantEnabled: boolean(),
        linkCalendar: boolean(),
        linkNotes: boolean(),
        linkDocs: boolean(),
        undoSeconds: undoSecondsSchema,
    })
        .optional()
        .default(undefined),
});
export type AccountChange = InferType<typeof accountChangeSchema>;
