/** The names of folders and labels. */

export const MAX_NAME_LENGTH = 60;

export interface Named {
    id: string;
    name: string;
}

/** No two folders, and no two labels, have the same name in any letter case. A record may keep the name that it has. */
export function isNameTaken({ id, name }: Named, all: Named[]): boolean {
    const wanted = name.trim().toLowerCase();
    const holders = all.filter((other) => other.name.toLowerCase() === wanted);
    return holders.length > 0 && !holders.some((holder) => holder.id === id);
}
