/** The tests use this port and the next three. */
const FIRST_PORT = Number(process.env.E2E_PORT ?? 4600);

export const PORTS = {
  preview: FIRST_PORT,
  api: FIRST_PORT + 1,
  inbox: FIRST_PORT + 2,
  estimator: FIRST_PORT + 3,
};

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const API_URL = `http://localhost:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;
export const APP_URL = `${PREVIEW_URL}/?apiUrl=${API_URL}`;
