import { lookupCountry } from './lookupCountry';
import { parseCallsign } from './parseCallsign';
import { splitCallsign } from './splitCallsign';

/**
 * - `standard`: an ordinary call sign.
 * - `special`: longer than an ordinary one, as event calls and noise are.
 * - `ambiguous`: a possible call sign that is far more often something else.
 */
export type CallsignKind = 'standard' | 'special' | 'ambiguous';

const STANDARD_CALL_PATTERN = /^[A-Z0-9]{1,3}[0-9][A-Z0-9]{0,3}[A-Z]$/;
/** Eswatini's 3DA is the only prefix with three characters before its digit. */
const ANY_CALL_PATTERN = /^([A-Z0-9]{1,2}|3DA)[0-9][A-Z0-9]*[A-Z]$/;

const AMBIGUOUS_PATTERNS = [
  // A report or a 73 joined to a neighbouring word: UR5NN, TU73EE, 5N9TU.
  /^(R|RR|UR|TU|BK|G[AEMLN]|VY|FB)([3-5][1-9N][9N]|73)(K|BK|TU|EE|ES|GL|SK)?$/,
  /^(ES|VY|TU)73(CUL|OM|GL|TU|SK|EE)$/,
  /^(IS|ES|OM|HR|OK)5NN$|^5N9(K|BK|TU)$/,
  // Park to park, and summit to summit.
  /^(P2P|S2S)$/,
  // An S-meter reading: S9PLUS.
  /^S[1-9](PLUS|QR[MN]|QSB)$/,
  // A quantity joined to the preceding word: HR100W, UP10M.
  /^(HR|ES|IS|UP|ON|AT|WX|CQ)\d{2,4}(W|M|CM|FT|C|F|WPM|YRS)$/,
  // The size of a wire antenna, and a digital mode.
  /^([2-4]X\d{2}M|JS8CALL|JT65[ABC])$/,
  // A grid square: FN31PR.
  /^[A-R]{2}\d{2}[A-X]{2}(\d{2}[A-X]{2})?$/,
  // A rig: FT991A, TS590SG, K3S.
  /^(FT|TS|IC|FL|AL|SB|HW|DX|TX)\d{3,4}[A-Z0-9]*$/,
  /^(K3S|K4D|K4HD|TR[47]A|TR4CW?|T4X[BC]|HB1[AB]|SW3B|X108G)$/,
  // An antenna, often named after its designer.
  /^(G5RV|W3DZZ|ZS6BKW|HB9CV|W8JK|T2FD|HF[269]V|TH[367](JR|DXX?)|KT34X?A)$/,
];

/** Returns null unless `token` has a call sign's form and a known prefix. */
export function classifyToken(token: string): CallsignKind | null {
  if (!/\d/.test(token) || parseCallsign(token) === null) {
    return null;
  }
  const { prefixes, homeCall } = splitCallsign(token);
  if (
    !ANY_CALL_PATTERN.test(homeCall) ||
    [...prefixes, homeCall].some((part) => lookupCountry(part) === null)
  ) {
    return null;
  }
  if (AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(homeCall))) {
    return 'ambiguous';
  }
  return STANDARD_CALL_PATTERN.test(homeCall) ? 'standard' : 'special';
}

/** True if `token` is a call sign without the support of any context. */
export function isCallsign(token = ''): boolean {
  const kind = classifyToken(token);
  return kind !== null && kind !== 'ambiguous';
}
