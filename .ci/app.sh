# The unit and browser tests, with PostgreSQL for the collector's.

bash .ci/with-postgres.sh npm test
