/* Makes the browser preview draw what a phone draws. */

/* --font-scale stands for the phone's text size; the caps are those of the Text component. */
html:root {
  --font-scale: 1;
  --text-xs: calc(12px * min(var(--font-scale), 1.25));
  --text-sm: calc(14px * var(--font-scale));
  --text-base: calc(16px * var(--font-scale));
  --text-lg: calc(17px * var(--font-scale));
  --text-xl: calc(20px * min(var(--font-scale), 1.7));
  --text-2xl: calc(24px * min(var(--font-scale), 1.25));
  --text-3xl: calc(28px * min(var(--font-scale), 1.25));
  --text-4xl: calc(36px * min(var(--font-scale), 1.25));
  --text-5xl: calc(44px * min(var(--font-scale), 1.25));
}

.switch__root[aria-checked='true'] .switch__thumb {
  left: auto !important;
  right: 2px;
}

.input__input:focus {
  outline: 2px solid var(--accent);
}

.input__input[class*='outline-danger'] {
  outline: 2px solid var(--danger);
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
  resize: none;
}

/* view-shot finds the text baseline with an inline image, which Tailwind would make a block. */
body > div > img {
  display: inline;
}

/* CSS has no `box-none`, so the toasts' full-screen container would take every tap. */
.pointer-events-box-none {
  pointer-events: none;
}

.pointer-events-box-none > * > * {
  pointer-events: auto;
}
