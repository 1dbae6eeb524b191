import { STATE_CODES } from '@/core/operating/exchange/states';

export const CQ_PATTERN = /^((CQ)+|QRZ\??)$/;
export const CLOSING_PATTERN =
  /^(TU|TNX|7[23]|GL|EE?|SK|<SK>|QSL|CFM|NW|NOW|QRZ\??)$/;
export const OPENING_PATTERN =
  /^(R+|BK|<BK>|<KA>|TU|TNX|QSL|CFM|OK|SRI|PSE|G[AEM]|NW|NOW|ES|DR|AGN|QRZ|[EIT=?*]|EE)$/;
/** What follows the call of a station that is being answered. */
export const ANSWER_PATTERN = /^(UR|G[AEM]|RST|[1-5E][1-9N][9N]|\?)$/;

/** `TNX FER ANSWERING MY CQ` and `INFO ON QRZ` call nobody. */
export function isCqAt(words: string[], index: number): boolean {
  const [previousWord = '', nextWord] = [words[index - 1], words[index + 1]];
  const isInSentence =
    /^[A-Z]{2,}$/.test(previousWord) &&
    !CLOSING_PATTERN.test(previousWord) &&
    !OPENING_PATTERN.test(previousWord) &&
    (previousWord === 'ON' || !STATE_CODES.has(previousWord));
  return (
    CQ_PATTERN.test(words[index]) &&
    nextWord !== 'ZONE' &&
    (!isInSentence || nextWord === 'CQ' || nextWord === 'DE')
  );
}
