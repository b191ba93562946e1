export { type Kind, kinds, type Reason, reasons, type Status, statuses } from './codes';
export { decodeBus, decodeInSlices } from './decode';
export type { Bus, Decoder, Params } from './decoder';
export { detectBuses, type DetectedBus } from './detection';
export { type ParamField, paramFields } from './paramFields';
export { decoderFor, protocols } from './protocols';
export type { Role } from './roles';
export type { Transactions } from './transactions';
export { InvalidBus, type Problem, validateBus } from './validation';
