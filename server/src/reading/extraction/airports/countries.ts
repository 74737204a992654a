/** Countries by their names in the languages that we read. */
import { LANGUAGES } from '../languages/language';
import { fold } from '../languages/words';
import { allTowns } from './towns';

let countryCodes: Map<string, string> | undefined;

/** Its two-letter code. */
export function countryCalled(name: string): string | undefined {
    if (!countryCodes) {
        const codes = [...new Set(allTowns().map((town) => town.country))];
        countryCodes = new Map(Object.entries({ uk: 'GB', usa: 'US', england: 'GB', scotland: 'GB', wales: 'GB' }));
        for (const language of LANGUAGES) {
            const names = new Intl.DisplayNames(language, { type: 'region' });
            for (const code of codes) countryCodes.set(fold(names.of(code) ?? code), code);
        }
    }
    return countryCodes.get(fold(name).trim());
}
