import type { FC, JSX } from 'hono/jsx';

const ICON_PATH_BY_ROLE = { alert: 'M12 7.5v5M12 16.5v.01', status: 'm8 12.5 3 3 5-6' };

const Message: FC<{ role: 'alert' | 'status'; text: string }> = ({ role, text }) => (
  <p id="message" class="message" role={role}>
    <svg
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      stroke-width="2"
      stroke-linecap="round"
      stroke-linejoin="round"
      aria-hidden="true"
    >
      <circle cx="12" cy="12" r="10" />
      <path d={ICON_PATH_BY_ROLE[role]} />
    </svg>
    {text}
  </p>
);

interface FieldProps {
  name: string;
  label: string;
  input: JSX.IntrinsicElements['input'];
  error?: string;
  notice?: string;
}

/** The single input of a page, with its label and either an error or a notice. */
export const Field: FC<FieldProps> = ({ name, label, input, error, notice }) => (
  <div class="card">
    <label for={name}>{label}</label>
    <input
      {...input}
      id={name}
      name={name}
      autofocus
      required
      aria-invalid={error ? 'true' : undefined}
      aria-describedby={error || notice ? 'message' : undefined}
    />
    {error && <Message role="alert" text={error} />}
    {notice && <Message role="status" text={notice} />}
  </div>
);
