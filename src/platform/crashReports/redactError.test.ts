import { AxiosError } from 'axios';
import { redactError } from './redactError';

const FRAME = '    at saveReading (address at index.android.bundle:1:2345)';

it('keeps the error name and the stack frames, without the message', () => {
  const error = new TypeError('invalid note "132/84\n  at the clinic" of patient@example.com');
  error.stack = `${error}\n${FRAME}`;

  const { message, stack } = redactError(error);

  expect({ message, stack }).toEqual({ message: 'TypeError', stack: `Error: TypeError\n${FRAME}` });
});

it('keeps the code of a failed request', () => {
  const error = new AxiosError('Network Error', 'ERR_NETWORK');

  expect(redactError(error).message).toBe('AxiosError ERR_NETWORK');
});

it('drops the cause and other properties', () => {
  const error = Object.assign(new Error('failed', { cause: '132/84' }), { code: 'Test Patient' });

  const redactedError = redactError(error);

  expect(Object.getOwnPropertyNames(redactedError).sort()).toEqual(['message', 'stack']);
  expect(redactedError.message).toBe('Error');
});

it('keeps only the type of a thrown value that is not an error', () => {
  expect(redactError('patient@example.com').message).toBe('thrown value of type string');
});
