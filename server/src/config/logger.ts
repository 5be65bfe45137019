import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.js';

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message and details, in which PostgreSQL, SMTP servers and parsers quote user data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((frame) => frame.trim()),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log errors under the key `err`, always with a message of your own. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
