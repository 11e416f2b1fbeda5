/** The value of typed input, or the cause for which it has none. */
export type ParseResult<Value, Cause extends string> =
  { isValid: true; value: Value } | { isValid: false; cause: Cause };
