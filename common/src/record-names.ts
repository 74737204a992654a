/** The names of folders and labels. */

export const MAX_NAME_LENGTH = 60;

export interface Named {
    id: string;
    name: string;
}

/** No two folders, and no two labels, have the same name in any letter case. */
export function isNameTaken({ id, name }: Named, all: Named[]): boolean {
    const wanted = name.trim().toLowerCase();
    return all.some((other) => other.id !== id && other.name.toLowerCase() === wanted);
}
