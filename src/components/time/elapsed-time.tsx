import { Text, type TextProps } from "@/components/shared/text";
import type { Instant } from "@/domain/dates";
import { formatElapsedTime } from "@/domain/schedule/time-entries";
import { useTimerClock } from "@/hooks/time/use-timer-clock";

interface ElapsedTimeProps extends Omit<TextProps, "children"> {
  start: Instant;
}

/** A running timer's digits. It is the only component that re-renders every second. */
export function ElapsedTime({ start, ...textProps }: ElapsedTimeProps) {
  const now = useTimerClock(start, "second");

  return (
    <Text role="timer" tabular numberOfLines={1} {...textProps}>
      {formatElapsedTime(start, now)}
    </Text>
  );
}
