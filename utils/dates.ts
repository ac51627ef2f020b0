// Formats ISO dates and instants in the phone's time zone.
import dayjs, { extend } from "dayjs";
import "dayjs/locale/fr";
import relativeTime from "dayjs/plugin/relativeTime";

import type { Language } from "./language";

// Hermes has no Intl.RelativeTimeFormat.
extend(relativeTime);

export type DateInput = string | number | Date;

/** Gives "2027-01-04", the API's form of a date. */
export function formatIsoDate(date: DateInput): string {
  return dayjs(date).format("YYYY-MM-DD");
}

function formatDayAndMonth(date: DateInput, language: Language): string {
  const day = dayjs(date).locale(language);
  return day.format(language === "fr" && day.date() === 1 ? "D[er] MMMM" : "D MMMM");
}

/** Gives "4 janvier 2027". */
export function formatDate(date: DateInput, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${dayjs(date).year()}`;
}

/** Gives "4 janvier", with the year when it is not the current one. */
export function formatDay(date: DateInput, language: Language): string {
  const isCurrentYear = dayjs(date).isSame(dayjs(), "year");
  return isCurrentYear ? formatDayAndMonth(date, language) : formatDate(date, language);
}

/** Gives "4 janv.", or "04/01/26" when the year is not the current one. For narrow rows. */
export function formatShortDay(date: DateInput, language: Language): string {
  const day = dayjs(date).locale(language);
  return day.format(day.isSame(dayjs(), "year") ? "D MMM" : "DD/MM/YY");
}

/** Gives "janvier 2027". */
export function formatMonth(date: DateInput, language: Language): string {
  return dayjs(date).locale(language).format("MMMM YYYY");
}

/** Gives "18:02". */
export function formatTime(date: DateInput): string {
  return dayjs(date).format("HH:mm");
}

/** Gives "4 janvier, 18:02". */
export function formatDateTime(date: DateInput, language: Language): string {
  return `${formatDay(date, language)}, ${formatTime(date)}`;
}

/** Gives "il y a 2 heures" or "dans 3 jours". */
export function formatRelativeTime(date: DateInput, language: Language): string {
  return dayjs(date).locale(language).fromNow();
}
