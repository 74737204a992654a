import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // React shows text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
});

/** `{{moment, inSentence}}` gives "until tomorrow, 09:00", and leaves "until Sat 9 Jan, 09:00" as it is. */
i18next.services.formatter?.add('inSentence', (moment: string) => {
    const nearDays = [en.common.yesterday, en.common.today, en.common.tomorrow];
    const word = nearDays.find((day) => moment.startsWith(day));
    return word ? word.toLowerCase() + moment.slice(word.length) : moment;
});
