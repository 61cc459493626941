-- Up Migration

-- An instant as JavaScript's toISOString spells it, for rows that are sent as JSON.
CREATE FUNCTION iso(instant timestamptz) RETURNS text LANGUAGE sql STABLE
  AS $$ SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

CREATE TABLE auth_secret (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  fingerprint text NOT NULL
);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE user_profiles (
  id uuid PRIMARY KEY,
  address_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- Every write advances it under this row's lock, and puts it in the `stamp` of the rows that it changes.
  clock timestamptz(3) NOT NULL,
  theme text NOT NULL CHECK (theme IN ('trader', 'adventurer')),
  currency_symbol text NOT NULL,
  contact_email text,
  settings_changed_at jsonb NOT NULL DEFAULT '{}',
  xp integer NOT NULL DEFAULT 0,
  level integer NOT NULL DEFAULT 1,
  -- As of last_journal_date.
  current_streak integer NOT NULL DEFAULT 0,
  longest_streak integer NOT NULL DEFAULT 0,
  last_journal_date date,
  credit_balance integer NOT NULL DEFAULT 0 CHECK (credit_balance BETWEEN 0 AND 30),
  credits_refreshed_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  token_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, token_hash)
);

CREATE TABLE trades (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  instrument text NOT NULL CHECK (instrument IN ('stock', 'option')),
  ticker text NOT NULL,
  strategy text NOT NULL,
  direction text NOT NULL CHECK (direction IN ('long', 'short', 'neutral')),
  planned_stop numeric,
  planned_target numeric,
  notes text NOT NULL,
  tags text[] NOT NULL,
  origin text NOT NULL CHECK (origin IN ('manual', 'import')),
  needs_attention boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  outcome text CHECK (outcome IN ('win', 'loss', 'breakeven')),
  realized_pnl numeric NOT NULL,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  -- The closing execution's trade_date, which outranks closed_at in placing the trade in a period.
  closed_on date,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  last_deleted_at timestamptz,
  revision uuid NOT NULL,
  aliases uuid[] NOT NULL,
  -- Its size as JSON, so that a read can be bounded before any execution is fetched.
  bytes integer NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX trades_by_stamp ON trades (user_id, stamp);
CREATE INDEX trades_by_close ON trades (user_id, closed_at) WHERE status = 'closed' AND NOT deleted;
CREATE INDEX trades_by_close_date ON trades (user_id, closed_on) WHERE closed_on IS NOT NULL AND NOT deleted;
CREATE INDEX trades_by_ticker ON trades (user_id, ticker, closed_at) WHERE status = 'closed' AND NOT deleted;
CREATE INDEX trades_by_strategy ON trades (user_id, strategy, closed_at) WHERE status = 'closed' AND NOT deleted;

CREATE TABLE legs (
  user_id uuid NOT NULL,
  trade_id uuid NOT NULL,
  id uuid NOT NULL,
  position integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('stock', 'call', 'put')),
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  strike numeric CHECK (strike > 0),
  expiry date,
  multiplier integer NOT NULL,
  PRIMARY KEY (user_id, trade_id, id),
  FOREIGN KEY (user_id, trade_id) REFERENCES trades ON DELETE CASCADE
);

CREATE TABLE executions (
  user_id uuid NOT NULL,
  trade_id uuid NOT NULL,
  leg_id uuid NOT NULL,
  id uuid NOT NULL,
  position integer NOT NULL,
  action text NOT NULL CHECK (action IN ('open', 'close')),
  quantity numeric NOT NULL CHECK (quantity > 0),
  price numeric NOT NULL CHECK (price >= 0),
  fees numeric NOT NULL CHECK (fees >= 0),
  executed_at timestamptz NOT NULL,
  event text,
  trade_date date,
  source_key text,
  price_allocated boolean NOT NULL,
  PRIMARY KEY (user_id, trade_id, leg_id, id),
  FOREIGN KEY (user_id, trade_id, leg_id) REFERENCES legs ON DELETE CASCADE
);

CREATE TABLE conflicts (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  trade_id uuid NOT NULL,
  -- The version that lost; null once it is settled.
  version json,
  created_at timestamptz NOT NULL,
  bytes integer NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX conflicts_by_stamp ON conflicts (user_id, stamp);

CREATE TABLE receipts (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('applied', 'conflict')),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE analyses (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  trade_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  score integer CHECK (score BETWEEN 0 AND 100),
  strengths text[] NOT NULL DEFAULT '{}',
  weaknesses text[] NOT NULL DEFAULT '{}',
  suggestions text[] NOT NULL DEFAULT '{}',
  model text,
  executions_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX analyses_by_stamp ON analyses (user_id, stamp);
CREATE INDEX analyses_by_trade ON analyses (user_id, trade_id, created_at);

CREATE TABLE reviews (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  period text NOT NULL CHECK (period IN ('week', 'month')),
  period_start date NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  ai_summary text,
  model text,
  created_at timestamptz NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX reviews_by_stamp ON reviews (user_id, stamp);

-- One paid call to the model. An analysis shares its job's id.
CREATE TABLE ai_jobs (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('analysis', 'review_summary')),
  -- A trade or a review.
  target_id uuid NOT NULL,
  idempotency_keys text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  reply json,
  failure text,
  -- Still pending after this, it has lost its process and is refunded.
  due_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ai_jobs_pending ON ai_jobs (user_id, kind, target_id) WHERE status = 'pending';

CREATE TABLE credit_ledger (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  delta integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('weekly_grant', 'analysis', 'review_summary', 'refund')),
  ref_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  -- A job is charged once and refunded at most once.
  UNIQUE (user_id, ref_id, reason)
);

CREATE TABLE xp_events (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  amount integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('log_trade', 'close_trade', 'analysis', 'review_read', 'streak_bonus')),
  cause text NOT NULL,
  created_at timestamptz NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX xp_events_by_stamp ON xp_events (user_id, stamp);

CREATE TABLE journal_days (
  user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  day date NOT NULL,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (user_id, day)
);
CREATE INDEX journal_days_by_stamp ON journal_days (user_id, stamp);
