/** `error` is a key under `validation` in the translations. */
export type ParseResult<Value, ErrorCode extends string> =
  | {isValid: true; value: Value}
  | {isValid: false; error: ErrorCode};
