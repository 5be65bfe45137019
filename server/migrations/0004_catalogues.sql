-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TABLE catalogue_releases (
  catalogue text PRIMARY KEY CHECK (catalogue IN ('drugs', 'foods')),
  version text NOT NULL,
  row_count integer NOT NULL,
  loaded_at timestamptz NOT NULL DEFAULT now()
);

-- The GIN indexes below are written only in bulk. Without fastupdate = off, every search after a
-- load would scan their pending lists until the next vacuum.

-- The vocabulary that misspelt query words are corrected against.
CREATE TABLE catalogue_words (
  catalogue text NOT NULL CHECK (catalogue IN ('drugs', 'foods')),
  word text COLLATE "C" NOT NULL,
  row_count integer NOT NULL,
  PRIMARY KEY (word, catalogue)
);
CREATE INDEX catalogue_words_trigram_idx ON catalogue_words USING gin (word gin_trgm_ops)
  WITH (fastupdate = off);

-- No foreign key points here: a medication keeps its drug code after the drug is retired.
CREATE TABLE drugs (
  code text PRIMARY KEY,
  brand_name text,
  generic_name text NOT NULL,
  strength text NOT NULL,
  form text NOT NULL,
  released_at timestamptz NOT NULL,
  search_words tsvector NOT NULL,
  name_words tsvector NOT NULL,
  leading_words tsvector NOT NULL,
  sort_order integer NOT NULL
);
CREATE INDEX drugs_name_words_idx ON drugs USING gin (name_words) WITH (fastupdate = off);

-- Nutrients are per 100 g.
CREATE TABLE foods (
  code text PRIMARY KEY,
  name text NOT NULL,
  sodium_mg double precision NOT NULL,
  potassium_mg double precision NOT NULL,
  energy_kcal double precision NOT NULL,
  protein_g double precision NOT NULL,
  fat_g double precision NOT NULL,
  carb_g double precision NOT NULL,
  portions jsonb NOT NULL CHECK (jsonb_array_length(portions) > 0),
  search_words tsvector NOT NULL,
  name_words tsvector NOT NULL,
  leading_words tsvector NOT NULL,
  alias_words tsvector NOT NULL,
  noun_words tsvector NOT NULL,
  specific_words tsvector NOT NULL,
  commonness real NOT NULL,
  sort_order integer NOT NULL
);
CREATE INDEX foods_search_words_idx ON foods USING gin (search_words) WITH (fastupdate = off);
