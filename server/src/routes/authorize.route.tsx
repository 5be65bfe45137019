import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { jsxRenderer } from 'hono/jsx-renderer';
import type { AppDependencies } from '../dependencies.js';
import { limitSignInRequests } from '../middleware/rateLimits.js';
import {
  AuthorizationRequestSchema,
  SignInFormSchema,
  TypedCodeSchema,
  TypedEmailSchema,
  type AuthorizationRequest,
  type SignInForm,
} from '../schemas/auth.schema.js';
import { issueAuthorizationCode } from '../services/authorizationCode.service.js';
import { createSignInService, SignInError } from '../services/signIn.service.js';
import { CodePage } from '../views/Code.page.js';
import { EmailPage } from '../views/Email.page.js';
import { InvalidRequestPage } from '../views/InvalidRequest.page.js';
import { PageLayout } from '../views/Page.layout.js';
import { describeSignInFailure } from '../views/signInFailure.js';

const CODE_PAGE_ACTIONS = ['/auth/authorize/verify', '/auth/authorize/resend'];

interface PageEnv {
  Variables: { request: AuthorizationRequest; query: string; form: SignInForm };
}

/** An invalid authorization request gets a page, never a redirect. */
function parsePageRequest(redirectUris: string[]): MiddlewareHandler<PageEnv> {
  const schema = AuthorizationRequestSchema.refine(
    (request) => redirectUris.includes(request.redirect_uri),
    { path: ['redirect_uri'] },
  );
  return async (context, next) => {
    const { data: request, error } = schema.safeParse(context.req.query());
    if (error) {
      context.status(400);
      return context.render(<InvalidRequestPage parameter={String(error.issues[0]?.path[0])} />);
    }
    const fields = new URLSearchParams(await context.req.text());
    context.set('request', request);
    context.set('query', new URLSearchParams(request).toString());
    context.set('form', SignInFormSchema.parse(Object.fromEntries(fields)));
    return next();
  };
}

function parseEmail(form: SignInForm): string {
  const { data: email } = TypedEmailSchema.safeParse(form.email);
  if (!email) throw new SignInError('malformed_email');
  return email;
}

function parseCode(form: SignInForm): string {
  const { data: code } = TypedCodeSchema.safeParse(form.code);
  if (!code) throw new SignInError('malformed_code');
  return code;
}

function buildRedirectUrl(request: AuthorizationRequest, authorizationCode: string): URL {
  const url = new URL(request.redirect_uri);
  url.searchParams.set('code', authorizationCode);
  if (request.state !== undefined) url.searchParams.set('state', request.state);
  return url;
}

/** Shows the submitted page again, with its input and the error. */
function renderFailure(error: Error, context: Context<PageEnv>): Response | Promise<Response> {
  const { message, status, retryAfterSeconds } = describeSignInFailure(error);
  const Page = CODE_PAGE_ACTIONS.includes(context.req.path) ? CodePage : EmailPage;
  context.status(status);
  context.header('Retry-After', retryAfterSeconds?.toString());
  return context.render(<Page query={context.var.query} {...context.var.form} error={message} />);
}

/** The sign-in pages. Email addresses travel in form bodies, so proxies do not log them. */
export function createAuthorizeRouter(dependencies: AppDependencies): Hono<PageEnv> {
  const signInService = createSignInService(dependencies);
  const limitRequests = limitSignInRequests(dependencies);
  const router = new Hono<PageEnv>().basePath('/auth/authorize');

  router.use(
    jsxRenderer(({ children }, context) => (
      <PageLayout styleNonce={context.get('secureHeadersNonce')}>{children}</PageLayout>
    )),
  );
  router.use(parsePageRequest(dependencies.settings.REDIRECT_URIS));
  router.onError(renderFailure);

  router.get('/', (context) => context.render(<EmailPage query={context.var.query} />));

  router.post('/email', (context) =>
    context.render(<EmailPage query={context.var.query} email={context.var.form.email} />),
  );

  router.post('/code', (context) =>
    context.render(<CodePage query={context.var.query} email={parseEmail(context.var.form)} />),
  );

  router.post('/send', limitRequests, async (context) => {
    const email = parseEmail(context.var.form);
    await signInService.sendCode(email);
    return context.render(<CodePage query={context.var.query} email={email} />);
  });

  router.post('/resend', limitRequests, async (context) => {
    const email = parseEmail(context.var.form);
    await signInService.sendCode(email);
    return context.render(<CodePage query={context.var.query} email={email} isResent />);
  });

  router.post('/verify', limitRequests, async (context) => {
    const { form, request } = context.var;
    const session = await signInService.verifyCode(parseEmail(form), parseCode(form));
    const authorizationCode = await issueAuthorizationCode(dependencies, session, request);
    return context.redirect(buildRedirectUrl(request, authorizationCode), 303);
  });

  // A browser that restores a discarded tab can request a form's action with GET.
  router.get('/:action', (context) => context.redirect(`/auth/authorize?${context.var.query}`));

  return router;
}
