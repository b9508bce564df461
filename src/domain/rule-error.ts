/** An action that a business rule refuses. Its message is shown to the user as it is. */
export class RuleError extends Error {
  override name = "RuleError";
}
