import { getCalendars, getLocales } from 'expo-localization';

/** The phone's locale. It formats dates and numbers, whatever the language of the app's text. */
export const locale: string = getLocales()[0].languageTag;

/** Null when the phone leaves the choice to the locale. */
export const uses24HourClock: boolean | null = getCalendars()[0].uses24hourClock;

/** The first day of the week, from 0 for Sunday to 6 for Saturday. */
export const firstWeekdayIndex: number = (getCalendars()[0].firstWeekday ?? 1) - 1;
