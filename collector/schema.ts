/** Safe to run at every start. The lock makes collectors that start together take turns. */
export const schema = `
  SELECT pg_advisory_xact_lock(hashtext('usage_events'));

  CREATE TABLE IF NOT EXISTS usage_events (
    install_id uuid NOT NULL,
    sequence integer NOT NULL,
    day date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date,
    event text NOT NULL,
    detail text,
    app_version text NOT NULL,
    PRIMARY KEY (install_id, sequence)
  );

  CREATE OR REPLACE VIEW daily_totals AS
    SELECT day, event, detail, count(*) AS events, count(DISTINCT install_id) AS installs
    FROM usage_events
    GROUP BY day, event, detail;
`;
