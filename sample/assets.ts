import failing from './failing.fst';
import fixed from './fixed.fst';

/** The sample's runs as the bundler ships them, for expo-asset to locate. */
export const sampleAssets = { failing, fixed };
