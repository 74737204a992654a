export interface LocalNotification {
    id: string;
    title: string;
    body: string;
    at: Date;
    /** It is meant for a time of day, and should keep it when the device changes zone. */
    followsWallClock: boolean;
    messageId: string;
}

export type TapListener = (tapped: Pick<LocalNotification, 'id' | 'messageId'>) => void;
