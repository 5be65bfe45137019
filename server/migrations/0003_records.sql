-- Up Migration

-- Restoring a backup must replace this id, so that phones upload their records again.
CREATE TABLE sync_generation (id uuid NOT NULL DEFAULT gen_random_uuid());
CREATE UNIQUE INDEX sync_generation_single_row_idx ON sync_generation ((true));
INSERT INTO sync_generation DEFAULT VALUES;

CREATE DOMAIN record_id AS text COLLATE "C" CHECK (length(VALUE) BETWEEN 1 AND 128);
CREATE DOMAIN utc_offset_minutes AS integer CHECK (VALUE BETWEEN -840 AND 840);
CREATE DOMAIN systolic_mmhg AS integer CHECK (VALUE BETWEEN 60 AND 260);
CREATE DOMAIN diastolic_mmhg AS integer CHECK (VALUE BETWEEN 30 AND 160);
CREATE DOMAIN weight_kg AS double precision CHECK (VALUE BETWEEN 25 AND 350);
CREATE DOMAIN dose_amount AS double precision CHECK (VALUE BETWEEN 0.001 AND 100000);
CREATE TYPE timing AS ENUM ('waking', 'morning', 'noon', 'evening', 'bedtime', 'asNeeded');
CREATE TYPE record_type AS ENUM (
  'profile', 'bpReading', 'meal', 'weightEntry', 'stepDay', 'medication', 'medicationSchedule',
  'doseLog'
);

-- One row for each record. It outlives the row in the record's own table as the tombstone.
CREATE TABLE record_versions (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  type record_type NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id, type),
  UNIQUE (user_id, revision)
);

CREATE TABLE profiles (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL CHECK (id = 'profile'),
  name varchar(100) NOT NULL,
  birth_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('female', 'male', 'other')),
  height_cm double precision NOT NULL CHECK (height_cm BETWEEN 100 AND 250),
  weight_kg weight_kg NOT NULL,
  activity_level text NOT NULL CHECK (activity_level IN ('low', 'moderate', 'high')),
  salt_target_g double precision NOT NULL CHECK (salt_target_g BETWEEN 1 AND 20),
  target_systolic systolic_mmhg,
  target_diastolic diastolic_mmhg,
  disclaimer_accepted_at timestamptz NOT NULL,
  health_linked boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK ((target_systolic IS NULL) = (target_diastolic IS NULL)),
  CHECK (target_systolic > target_diastolic)
);

CREATE TABLE bp_readings (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  measured_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset_minutes NOT NULL,
  systolic systolic_mmhg NOT NULL,
  diastolic diastolic_mmhg NOT NULL,
  pulse integer CHECK (pulse BETWEEN 30 AND 220),
  irregular_pulse boolean,
  arm text CHECK (arm IN ('left', 'right')),
  note varchar(500),
  source text NOT NULL CHECK (source IN ('manual', 'voice', 'health')),
  source_name varchar(200),
  external_id varchar(100),
  hidden boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK (systolic > diastolic)
);

CREATE TABLE meals (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  eaten_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset_minutes NOT NULL,
  slot text NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
  has_photo boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE dishes (
  user_id uuid NOT NULL,
  meal_id record_id NOT NULL,
  dish_index integer NOT NULL,
  id record_id NOT NULL,
  name varchar(200) NOT NULL,
  portion varchar(200),
  portion_scale double precision NOT NULL CHECK (portion_scale BETWEEN 0.1 AND 10),
  grams double precision CHECK (grams BETWEEN 0 AND 5000),
  salt_g double precision NOT NULL CHECK (salt_g BETWEEN 0 AND 20),
  potassium_mg double precision CHECK (potassium_mg BETWEEN 0 AND 5000),
  energy_kcal double precision CHECK (energy_kcal BETWEEN 0 AND 5000),
  protein_g double precision CHECK (protein_g BETWEEN 0 AND 500),
  fat_g double precision CHECK (fat_g BETWEEN 0 AND 500),
  carb_g double precision CHECK (carb_g BETWEEN 0 AND 1000),
  source text NOT NULL CHECK (source IN ('foodTable', 'model', 'manual')),
  food_name varchar(200),
  edited boolean NOT NULL,
  clamped boolean NOT NULL,
  PRIMARY KEY (user_id, meal_id, dish_index),
  FOREIGN KEY (user_id, meal_id) REFERENCES meals ON DELETE CASCADE
);

-- meal_id is not a foreign key: a photo is uploaded before its meal is saved.
CREATE TABLE meal_photos (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  meal_id record_id NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (user_id, meal_id)
);

CREATE TABLE weight_entries (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  measured_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset_minutes NOT NULL,
  kg weight_kg NOT NULL,
  source text NOT NULL CHECK (source IN ('manual', 'health')),
  source_name varchar(200),
  external_id varchar(100),
  hidden boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE step_days (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  date date NOT NULL,
  steps integer NOT NULL CHECK (steps BETWEEN 0 AND 300000),
  source text NOT NULL CHECK (source = 'health'),
  PRIMARY KEY (user_id, id)
);

-- drug_code is not a foreign key: a drug can be retired from the catalogue.
CREATE TABLE medications (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  name varchar(200) NOT NULL,
  brand_name varchar(200),
  drug_code varchar(20),
  PRIMARY KEY (user_id, id)
);

-- medication_id is not a foreign key here or in dose_logs: a child can arrive before its parent.
CREATE TABLE medication_schedules (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  medication_id record_id NOT NULL,
  effective_date date NOT NULL,
  start_date date NOT NULL,
  saved_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset_minutes NOT NULL,
  stopped boolean NOT NULL,
  dose dose_amount NOT NULL,
  unit varchar(30) NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'everyOtherDay', 'weekly', 'asNeeded')),
  timings timing[] NOT NULL CHECK (cardinality(timings) BETWEEN 1 AND 5),
  reminder_times jsonb NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK ((frequency = 'asNeeded') = ('asNeeded' = ANY (timings)))
);

CREATE TABLE dose_logs (
  user_id uuid NOT NULL REFERENCES "user" ON DELETE CASCADE,
  id record_id NOT NULL,
  medication_id record_id NOT NULL,
  date date NOT NULL,
  timing timing NOT NULL,
  reminder_time varchar(5),
  scheduled_for timestamptz,
  state text NOT NULL CHECK (state IN ('taken', 'skipped', 'missed')),
  logged_at timestamptz,
  utc_offset_minutes utc_offset_minutes NOT NULL,
  dose dose_amount NOT NULL,
  unit varchar(30) NOT NULL,
  PRIMARY KEY (user_id, id)
);
