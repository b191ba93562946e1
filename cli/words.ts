// The app's messages, in English so that scripts can match them. Most runs print none, so import this when needed.
import { createTranslator } from '../src/ui/languages';

export { describeError, describeWarning, Refusal } from '../src/state/errors';

export const { t } = createTranslator('en');
