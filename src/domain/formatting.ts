import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const integerFormat = new Intl.NumberFormat('en');

/** Keeps one decimal below 10, where it is significant. */
function formatRounded(value: number): string {
  return value < 10 ? String(Math.round(value * 10) / 10) : integerFormat.format(Math.round(value));
}

export function formatCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const thousands = count / 1000;
  return Math.round(thousands) < 1000
    ? `${formatRounded(thousands)}k`
    : `${formatRounded(thousands / 1000)}M`;
}

export function formatSaveCount(saveCount: number): string {
  return `${formatCount(saveCount)} ${saveCount === 1 ? 'save' : 'saves'}`;
}

export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (elapsedMinutes < 24 * 60) {
    return `${Math.floor(elapsedMinutes / 60)} h ago`;
  }
  if (differenceInCalendarDays(now, date) === 1) {
    return 'Yesterday';
  }
  return format(date, isSameYear(now, date) ? 'd MMM' : 'd MMM yyyy');
}

export function joinMetadata(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
