const COUNTER_DIGIT_COUNT = 5;

export function formatDocumentNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(COUNTER_DIGIT_COUNT, "0");
}
