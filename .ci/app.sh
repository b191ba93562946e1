# The unit and browser tests.

npm test
