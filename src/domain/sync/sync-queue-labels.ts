import { formatDuration } from "@/domain/date-format";
import { countMinutesBetween, type Instant, MINUTES_PER_DAY } from "@/domain/dates";
import { formatCount } from "@/utils/text";

/** Rewords the server's technical reason for rejecting a record as what the owner can do about it. */
export function formatRejectionReason(serverError: string): string {
  if (/U\+0000|surrogate|hex escape/.test(serverError)) {
    return "It has a hidden character, usually from pasted text. Retype that text and save.";
  }
  if (/bytes|too large/.test(serverError)) {
    return "It's too big to back up. Shorten its notes and save.";
  }
  return "One of its values wasn't accepted. Check it and save again.";
}

export function formatWaitingTime(savedAt: Instant, now: Instant): string {
  const minutes = countMinutesBetween(savedAt, now);
  if (minutes < 1) return "Just now";
  const dayCount = Math.floor(minutes / MINUTES_PER_DAY);
  return `Waiting ${dayCount > 0 ? formatCount(dayCount, "day") : formatDuration(minutes)}`;
}
