export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export function toChoiceOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): ChoiceOption<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
