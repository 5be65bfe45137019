import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ChatCompletionCreateParams } from 'openai/resources/chat/completions';
import { startLoopbackServer } from './loopbackServer.js';

export type MockReply = (response: ServerResponse) => void;

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: ChatCompletionCreateParams;
}

export function replyWithBody(status: number, body: string): MockReply {
  return (response) => response.writeHead(status, { 'content-type': 'application/json' }).end(body);
}

export function replyWithMessage(message: object, finishReason = 'stop') {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return replyWithBody(200, JSON.stringify({ object: 'chat.completion', choices: [choice] }));
}

export function replyWithOutput(output: object) {
  return replyWithMessage({ content: JSON.stringify(output) });
}

/** An OpenAI-compatible endpoint that records each request and answers with the next reply. */
export async function startMockModelEndpoint() {
  const requests: RecordedRequest[] = [];
  let pendingReplies: MockReply[] = [];
  const server = await startLoopbackServer(async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      body: JSON.parse(await text(request)),
    });
    const sendReply =
      pendingReplies.shift() ?? replyWithBody(500, '{"error":"no reply is queued"}');
    sendReply(response);
  });

  /** Also clears `requests`. */
  function setReplies(...replies: MockReply[]) {
    requests.length = 0;
    pendingReplies = replies;
  }

  return { url: `${server.url}/v1`, requests, setReplies, closeServer: server.closeServer };
}
