const STACK_FRAME_PATTERN = /^\s+at /;
/** Constants such as `ERR_NETWORK`, which axios and Expo modules set. */
const ERROR_CODE_PATTERN = /^E[A-Z_]+$/;

function describeErrorType(error: Error): string {
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
    ? `${error.name} ${code}`
    : error.name;
}

/**
 * Returns an error with only the name, code and stack frames of `error`. A message can quote a
 * record, a name or an email address, so none is kept.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);

  const redactedError = new Error(describeErrorType(error));
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
