/**
 * One contact of each style, one over a line. A line starts with its sender:
 * `us`, `them`, a `third` station, or `third+` for one that calls at the same
 * time as the previous over. A percentage makes the line optional, and `&` ties
 * it to the line before. `(A|B)` picks an alternative.
 *
 * In a line of `them`, a value such as `{name}` is one that must be drafted.
 * `{ourName}` is ours, and `{wrongName}` and `{thirdName}` must not be drafted.
 */
export const CONTACT_SCRIPTS = {
  run: `
    us 60%: (CQ CQ POTA DE {us} {us} K|CQ SOTA DE {us} K|QRZ? DE {us} K)
    them: ({them}|{them} {them}|{them} {them} K|{us} DE {them} K|DE {them})
    third+ 30%: ({third}|{third} {third})
    us: {them} (GM|TU|GA|) (UR|UR RST|) {ourReport} ({ourReport}|) ({ourState}|{ourReference}|) BK
    third 10%: {third}
    them 10%: (AGN?|RST?|PSE AGN) (BK|K|)
    us &: (UR|) {ourReport} {ourReport} BK
    them: (BK|R|RR|BK R|QSL|{us} DE {them}|) (TU|TNX|GM|GA {ourName}|) (UR|UR RST|RST|) ({wrongReport} <HH>|||||) {report} ({report}|) ({state} {state}|{state}|IN {state}|P2P {reference} {reference}|REF {reference}|{state} OP {name}|) (BK|73 BK|TU|K|TU 73 DE {them})
    us 10%: (STATE?|ST?)
    them &: (R|) {state} {state} BK
    us: (TU 73 EE|R TU 73 DE {us}|BK QSL TU 73 QRZ|73 TU {us})
    them 40%: (EE|73|TU EE|73 GL)`,

  pileUp: `
    them: (CQ POTA DE {them} K|CQ CQ SOTA {them} {them} K|CQ DE {them} REF {reference} K|TU 73 QRZ DE {them} K)
    us 60%: {us}
    third &: {third}
    them &: ({third}|{thirdSuffix}?) (GM|TU|) (UR|) {thirdReport} {thirdReport} BK
    third &: (BK|R) TU UR {wrongReport} {wrongReport} {thirdState} BK
    them &: (TU 73 QRZ|R TU 73 DE {them}|TU {them}|73 EE)
    us: ({us}|{us} {us}|{them} DE {us} K)
    them 20%: ({ourSuffix}?|AGN?|QRZ?)
    us &: {us} {us}
    them: ({us}|{us}|{us} {us}|{usMiscopied}|{us} DE {them}) (GM|TU|GA {ourName}|) (UR|UR RST|) {report} ({report}|) ({state}|{state} {state}|{reference}||) BK
    us: (BK|R|) (TU|GM|) (UR|) {ourReport} ({ourReport}|) ({ourState}|) (BK|73|TU)
    them: (R R QSL {echoedReport} TU 73|TU {ourState} 73 EE|RR TNX {ourName} 73 DE {them}|73 TU)
    third 50%: {third}
    them &: ({third}|{thirdSuffix}?) UR {thirdReport} {thirdReport} BK`,

  contestRun: `
    us 50%: (CQ TEST {us} {us}|CQ {us} TEST|TEST {us})
    them: ({them}|{them}|{them} {them})
    third+ 30%: {third}
    us: {them} {ourReport} {ourSerial}
    them 10%: (NR?|AGN|?)
    us &: {ourSerial} {ourSerial}
    them: (TU|R|CFM||) {report} (NR||||) ({wrongSerial} <HH>|{wrongSerial} SRI||||||) {serial} ({serial}||) (TU||)
    us 20%: (NR?|AGN?|NR AGN)
    them &: {serial} ({serial}|)
    us: (TU {us}|TU {us} TEST|TU)`,

  contestSearch: `
    them: (CQ TEST {them} {them}|CQ {them} TEST|TEST {them}|TU {them} TEST)
    us 40%: {us}
    third &: {third}
    them &: {third} 5NN {wrongSerial}
    third &: (TU|R) 5NN {thirdSerial}
    them &: TU {them}
    us: {us}
    them: ({us}|{us}|{usMiscopied}) {report} {serial}
    us 20%: (NR?|AGN?)
    them &: (NR|) {serial} {serial}
    us: (TU|R|) {ourReport} {ourSerial}
    them: (TU|TU {them}|TU {them} TEST)
    third 50%: {third}
    them &: {third} 5NN {wrongSerial}`,

  longContact: `
    third 20%: TNX QSO 73 DE {third} <SK>
    them: CQ CQ (CQ|) DE {them} {them} (PSE|) K
    us: {them} DE {us} {us} K
    them: ({us} DE {them}|{us} DE {them}|{usMiscopied} DE {them}|{us}|R) (GM|GE OM|GA) (ES|) TNX FER CALL {separator} (UR RST|UR RST IS|RST|UR) {report} {report} (WID QSB||) {separator} (NAME|NAME IS|OP|NAME HR IS|MY NAME IS) ({wrongName} <HH>||||) {name} ({name}|) {separator} (QTH|QTH IS|QTH NR|QTH HR) ({qth} {qth}|{qth} {state} {qth} {state}|{qth} {state}|{qth}) {separator} (HW?|HW CPY?|BTU) ({us} DE {them} <KN>|BK|K)
    us 15%: (PSE UR NAME AGN?|NAME?) BK
    them &: (R|BK|) (NAME|) {name} {name} BK
    us: ({them} DE {us}|BK) R FB TNX UR RST {ourReport} {ourReport} NAME {ourName} QTH CHICAGO {ourState} (<KN>|BK)
    third 15%: QRL?
    them: ({us} DE {them}|BK|) (R R FB|RR OK) {ourName} TNX FER ({echoedReport}|RPRT) {separator} RIG (IC-7300|FT 891|TS590|K3) PWR (100W|5 W|449 WATTS) {separator} (AGE 73|TEMP 55 F|SKCC NR 12345|WKD {third} TODAY) {separator} ({us} DE {them} <KN>|BK)
    us: {them} DE {us} TNX QSO 73 <SK>
    them: (TU|GL) {ourName} 73 ({us} DE {them} <SK>|EE)
    third 30%: {them} DE {third} K
    them &: {third} DE {them} GM UR RST {thirdReport} BK
    third &: R UR {wrongReport} NAME {thirdName} BK`,
};

export type ContactStyle = keyof typeof CONTACT_SCRIPTS;
