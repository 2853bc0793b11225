import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// Numbers and dates follow the device's locale, whatever language the strings are in.

const DATE_FORMATS = {
  clock: { hour: '2-digit', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/** Keeps a date in a right-to-left script in one piece, whatever sentence it stands in. */
const isolated = (text: string) => (/[\u0590-\u08ff]/.test(text) ? `\u2067${text}\u2069` : text);

const dates: Partial<Record<DateFormat, Intl.DateTimeFormat>> = {};
export const formatTime = (time: number, name: DateFormat) =>
  isolated((dates[name] ??= new Intl.DateTimeFormat(undefined, DATE_FORMATS[name])).format(time));

for (const name of Object.keys(DATE_FORMATS) as DateFormat[])
  i18n.services.formatter?.add(name, (time: number) => formatTime(time, name));

let numbers: Intl.NumberFormat | undefined;
export const formatNumber = (value: number) => (numbers ??= new Intl.NumberFormat()).format(value);
i18n.services.formatter?.add('number', formatNumber);
