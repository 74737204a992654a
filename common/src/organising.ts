export interface Folder {
    id: string;
    userId: string;
    name: string;
}

export interface Label {
    id: string;
    userId: string;
    name: string;
    colour: string;
}
