import { memoize } from 'es-toolkit/function';
import { countDaysBetween, isSameYear, type DateRange, type LocalDate } from '@/domain/localDate';
import type { ClockTime, LocalDateTime } from '@/domain/localTime';
import { i18n } from '.';
import { joinDetails } from './joinDetails';
import { locale, uses24HourClock } from './locale';

const FORMAT_OPTIONS = {
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  longWithYear: { month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof FORMAT_OPTIONS;

// Local dates and times are formatted as UTC, so a cached format survives a time zone change.
const getDateFormat = memoize(
  (style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS[style], timeZone: 'UTC' }),
);

const TIME_FORMAT = new Intl.DateTimeFormat(locale, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
  ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
});

export function formatDate(date: LocalDate, style: DateStyle): string {
  return getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
}

/** No line break separates the time from "AM" or "PM". */
export function formatTime(time: ClockTime): string {
  return TIME_FORMAT.format(new Date(`1970-01-01T${time}:00Z`)).replace(/\s/g, '\u00a0');
}

/** Returns "Today", "Yesterday", "Tomorrow" or a short date, with its year if that differs. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('common.yesterday');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.tomorrow');
    default:
      return formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear');
  }
}

/** Returns "Saved · Yesterday", or `message` alone when `date` is today. */
export function appendOtherDate(message: string, date: LocalDate, today: LocalDate): string {
  return joinDetails(message, date !== today && formatRelativeDate(date, today));
}

export function formatRelativeDateTime({ date, time }: LocalDateTime, today: LocalDate): string {
  return i18n.t('common.dateAndTime', {
    date: formatRelativeDate(date, today),
    time: formatTime(time),
  });
}

export function formatDateRange({ start, end }: DateRange, style: DateStyle): string {
  if (start === end) return formatDate(start, style);
  return i18n.t('common.dateRange', {
    start: formatDate(start, style),
    end: formatDate(end, style),
  });
}
