-- Up Migration

-- Binds each authorization code to the PKCE challenge and redirect URI of its request.
CREATE TABLE authorization_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  expires_at timestamptz NOT NULL
);
