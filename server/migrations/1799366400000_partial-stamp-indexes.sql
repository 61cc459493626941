-- Up Migration

-- Without table statistics, the planner can answer a lookup by (user_id, id) from a (user_id, stamp)
-- index, which reads every row of the user. In a foreign key check, that makes a first sync quadratic.
-- The predicate holds for every row, and restricts each index to queries that filter on stamp.

DROP INDEX trades_by_stamp, conflicts_by_stamp, analyses_by_stamp, reviews_by_stamp, xp_events_by_stamp,
  journal_days_by_stamp;

CREATE INDEX trades_by_stamp ON trades (user_id, stamp) WHERE stamp IS NOT NULL;
CREATE INDEX conflicts_by_stamp ON conflicts (user_id, stamp) WHERE stamp IS NOT NULL;
CREATE INDEX analyses_by_stamp ON analyses (user_id, stamp) WHERE stamp IS NOT NULL;
CREATE INDEX reviews_by_stamp ON reviews (user_id, stamp) WHERE stamp IS NOT NULL;
CREATE INDEX xp_events_by_stamp ON xp_events (user_id, stamp) WHERE stamp IS NOT NULL;
CREATE INDEX journal_days_by_stamp ON journal_days (user_id, stamp) WHERE stamp IS NOT NULL;
