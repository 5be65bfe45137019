import { Hono } from 'hono';
import type { FC } from 'hono/jsx';
import { jsxRenderer } from 'hono/jsx-renderer';
import { PageLayout } from '../../src/views/Page.layout.js';
import type { InboxMessage } from './smtpInbox.js';

const REFRESH_INTERVAL_SECONDS = 5;

const InboxPage: FC<{ messages: InboxMessage[] }> = ({ messages }) => (
  <PageLayout>
    <h1>Development inbox</h1>
    <p class="introduction">
      {messages.length > 0 ? 'Newest first.' : 'No mail yet. Ask for a sign-in code in the app.'}
    </p>
    {messages.map((message, index) => (
      <div class="card" style="margin-bottom: 12px">
        <strong>{message.subject}</strong>
        <a href={`/messages/${messages.length - index}`}>Mail to {message.to}</a>
      </div>
    ))}
  </PageLayout>
);

/** Serves `messages` as a page and, for end-to-end tests, as JSON. */
export function createInboxApp(messages: InboxMessage[]): Hono {
  const app = new Hono();

  app.get('/', jsxRenderer(), (context) => {
    context.header('Refresh', String(REFRESH_INTERVAL_SECONDS));
    return context.render(<InboxPage messages={messages} />);
  });

  app.get('/messages', (context) => {
    const recipient = context.req.query('to')?.toLowerCase();
    const matches = messages.filter((message) => !recipient || message.to === recipient);
    return context.json(matches.map(({ to, subject, code }) => ({ to, subject, code })));
  });

  // The oldest message is number 1.
  app.get('/messages/:number{[1-9][0-9]*}', (context) => {
    const message = messages.at(-Number(context.req.param('number')));
    return message ? context.html(message.html) : context.notFound();
  });

  return app;
}
