/** On-air usage. expandRule.ts describes the notation. */
export const TRAFFIC_RULES = {
  own: '{callsign}',
  other: '{callsign}',

  calling: `{cq} | {cq} | {cq} | CQ {$activity} DE {$own} {$own} K |
    CQ CQ {$activity} {$own} {$own} {$activity} K | CQ {$own} {$own} |
    CQ {$activity} CQ {$activity} DE {$own} {$own} {invitation} |
    QRL? QRL? DE {$own} | QRZ? DE {$own} K | {$other} DE {$own} {$own} {invitation} |
    {$own} {$own} | CQ DE {$own} UP | VVV VVV DE {$own} {$own} {grid} |
    QST QST QST DE {$own} {$own} | CQ DX {$own} {$own} UP {1-5} |
    CQ {$activity} DE {$own} {$own} REF {$reference} {$reference} K`,
  reference: `US-{1000-9999} | US-{1000-9999} | K-{1000-9999} | DE-0{100-999} |
    GB-0{100-999} | CA-{1000-5999} | G/LD-0{10-99} | W7W/KG-{100-199}`,
  cq: `CQ CQ CQ DE {$own} {$own} {$own} {invitation} | CQ CQ DE {$own} {$own} K |
    CQ CQ CQ DE {$own} {$own} K | CQ CQ DE {$own} {$own} {invitation}`,
  activity: 'DX|DX|DX|POTA|POTA|SOTA|SKCC|QRP|WWFF|IOTA|FISTS|EU|NA|JA|VK|AS',
  invitation: 'K|K|K|PSE K|+ K|+|<KN>|+ PSE K',
  grid: '{gridField}{0-9}{0-9}',
  gridField: 'FN|FM|EN|EM|EL|DM|DN|CM|CN|IO|IN|JO|JN|KO|KN|KP|PM|QF|GG',

  contest: `CQ TEST {$own} {$own} | CQ TEST {$own} | CQ {$own} {$own} TEST |
    TEST {$own} {$own} | CQ {contestName} {$own} | CQ {contestName} DE {$own} {$own} |
    {other} {exchange} | {other} {exchange} | TU {$own} | TU {$own} TEST |
    TU {exchange} | R {exchange} TU | {other} {exchange} TU {$own} | {$own} |
    CQ TEST {$own} {other} {exchange} TU | {query} {other} {exchange} |
    {other} {greeting} UR {$report} {$report} BK | TU {other} 5NN |
    BK TU UR {$report} {$report} {$region} {$region} BK |
    BK RR TNX {region} 73 DE {$own} E E | QSL TU 73 {$own} QRZ?`,
  contestName: 'TEST|WW|WPX|CWT|SST|MST|NA|SS|FD|QP|SAC|WAE|IARU|AA',
  exchange: `5NN {1-40} | 5NN {1-40} | 5NN {serial} | 5NN {serial} | 599 {serial} |
    5NN {region} | {name} {region} | {name} {1-3500} | 5NN {contestPower} | 5NN |
    {1-9}A {region} | ENN {serial} | {1-999} A {$own} {50-99} {region}`,
  serial:
    '{1-999}|{100-2999}|0{10-99}|00{1-9}|T{10-99}|TT{1-9}|{1-8}N{1-8}|{1-9}T',
  contestPower: 'K|KW|100|1TT|ATT|500|5',
  query: 'AGN|AGN?|NR?|CALL?|?|QRZ?|SRI|CFM',
  region: `AL|AK|AZ|AR|CA|CO|CT|DE|FL|GA|HI|ID|IL|IN|IA|KS|KY|LA|ME|MD|MA|MI|MN|
    MS|MO|MT|NE|NV|NH|NJ|NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|
    WI|WY|ON|QC|BC|AB|MB|NS|NB`,

  conversation: `{introduction} | {details} | {details} | {farewell} |
    {acknowledgement} {topic} {$separator} {topic} {$separator} {topic} {break}`,
  answer: '{$other} DE {$own} {$own} K | {$other} DE {$own} {$own} +',
  introduction: `{calls} {greeting} {thanks} {$separator} {reportLine} {$separator}
    {nameLine} {$separator} {locationLine} {$separator} {handover}`,
  details: `{calls} {acknowledgement} {$separator} {stationLine} {$separator}
    {topic} {$separator} {topic} {$separator} {handover}`,
  farewell: `{calls} {acknowledgement} {$separator} {closing} {$separator}
    {regards} {signOff}`,
  calls: '{$other} DE {$own}',
  separator: '=|=|=|=|=|.|,||',
  break: 'BK|BK|<BK>|K|HW? BK',
  greeting: 'GM|GA|GE|GM OM|GA OM|GE OM|GM DR OM|GE DR OM|R GM|R R GA|GD',
  thanks: `TNX FER CALL | ES TNX FER CALL | TKS FER THE CALL | MNI TNX FER RPRT |
    TU FER CALL | ES TKS FOR CALL | NICE TO MEET U | GLD TO CU AGN | TNX FB RPT`,
  report: `599|599|5NN|5NN|589|579|579|569|559|559|549|539|449|439|339|229|57N|
    55N|56N|58N`,
  reportLine: `UR RST {$report} {$report} | UR RST IS {$report} {$report} |
    RST {$report} {$report} | UR {$report} {$report} WID {impairment} |
    UR SIGS {$report} | UR RST {$report} FB`,
  impairment: 'QSB|QSB|QRM|QRN|SUM QSB|HVY QRN',
  nameLine: `NAME {$name} {$name} | NAME IS {$name} {$name} | OP {$name} {$name} |
    NAME HR IS {$name} {$name} | MY NAME IS {$name} | OP HR {$name}`,
  otherName: '{name}',
  name: `AL|ALAN|ALEX|ANDY|ANN|ART|BEN|BERT|BILL|BOB|BRIAN|BRUCE|CARL|CARLOS|CHAS|
    CHRIS|CHUCK|DAN|DAVE|DENNIS|DICK|DON|DOUG|ED|ERIC|EVA|FRANK|FRED|GARY|GENE|
    GEORGE|GIL|GREG|GUY|HANK|HANS|HARRY|HIRO|IAN|IGOR|IVAN|JACK|JAN|JANE|JEAN|JEFF|
    JERRY|JIM|JIRI|JOE|JOHN|JOSE|JUAN|KARL|KATE|KEITH|KEN|KLAUS|KURT|LARRY|LARS|
    LEE|LEO|LES|LIZ|LOU|LUIS|MARCO|MARIO|MARK|MARY|MATT|MAX|MIKE|NED|NICK|OLE|OLEG|
    PAT|PAUL|PAVEL|PETE|PETER|PHIL|PIET|RALPH|RAY|RICH|RICK|ROB|ROGER|ROLF|RON|ROY|
    RUDI|RUSS|SAM|SCOTT|SERGE|STAN|STEVE|SUE|SVEN|TAKA|TED|TIM|TOM|TONY|UWE|VIC|
    VLAD|WALT|WAYNE|WILL|YURI`,
  locationLine: `QTH {$town} {$town} | QTH IS {$town} {$town} | QTH NR {$town} |
    QTH HR {$town} | QTH {$town}, {$region} {$town}, {$region} | QTH {town} {region}`,
  town: `ALBANY|ATHENS|ATLANTA|AUSTIN|BERGEN|BERLIN|BERN|BOISE|BOSTON|BRISTOL|BRNO|
    BUDAPEST|CALGARY|CHICAGO|CLEVELAND|DALLAS|DAYTON|DENVER|DETROIT|DUBLIN|FAIRFIELD|
    GLASGOW|GRAZ|GREENVILLE|HAMBURG|HELSINKI|HOUSTON|KRAKOW|KYIV|LAKEWOOD|LEEDS|LIMA|
    LISBON|LONDON|LYON|MADISON|MADRID|MIAMI|MILANO|MOSCOW|MUNICH|NASHVILLE|NEW YORK|
    NEWPORT|OMAHA|OSAKA|OSLO|OTTAWA|OXFORD|PARIS|PERTH|PHOENIX|PORTLAND|PRAGUE|RENO|
    RICHMOND|RIGA|ROMA|SALEM|SAN DIEGO|SAO PAULO|SEATTLE|SOFIA|SPRINGFIELD|ST LOUIS|
    STOCKHOLM|SYDNEY|TAMPA|TOKYO|TORONTO|TUCSON|TULSA|UTRECHT|VIENNA|WARSAW|ZAGREB`,
  handover: `HW? {calls} {turn} | HW CPY? {calls} {turn} | SO HW? + {calls} {turn} |
    BTU {calls} {turn} | {calls} {turn} | OK? + {calls} {turn} | {break}`,
  turn: 'K|K|<KN>|<KN>|KN',
  acknowledgement: `R R FB {$otherName} | RR OK {$otherName} TNX FER RPRT | FB OM |
    R SOLID CPY {$otherName} | ALL OK DR {$otherName} | R TNX FER INFO {$otherName} |
    OK {$otherName} GUD CPY | SRI {impairment} MISSED SOME | QSL {$otherName} VY FB`,
  stationLine: `RIG {rig} PWR {power} ANT {antenna} | RIG HR IS {rig} ES ANT IS {antenna} |
    RUNNING {power} TO A {antenna} UP {10-70} FT | MY RIG IS {rig} AT {power} |
    HR {rig} {power} INTO {antenna} | ANT {antenna} UP {5-20} M ES PWR ABT {power}`,
  rig: `IC7300|IC 7300|IC705|IC7610|IC-718|FT991A|FT891|FT 817|FT710|FTDX10|TS590|
    TS 480|TS890|K2|K3|K4|KX2|KX3|QCX|QMX|G90|FLEX|HOMEBREW|TEN TEC|ICOM|YAESU|
    KENWOOD|ELECRAFT|DRAKE|HEATHKIT`,
  power:
    '100W|100W|100 W|100 WATTS|5W|5 WATTS|QRP 5W|10W|20W|50W|80 W|400W|500W|1KW',
  antenna: `DIPOLE|DIPOLE|VERTICAL|VERT|GP|EFHW|END FED|INV V|INV L|G5RV|LW|WINDOM|
    LONG WIRE|LOOP|MAG LOOP|DOUBLET|{2-5} EL YAGI|YAGI|BEAM|HEXBEAM|QUAD|ZEPP`,
  topic: `{weather} | {weather} | {personal} | {personal} | {remark} | {remark} |
    {sentence} | {sentence} | {sentence}`,
  weather: `WX {sky} TEMP {temperature} | WX HR {sky} ES {feel} |
    WX HR IS {sky} ES {feel} ABT {temperature} | TEMP {temperature} WID {sky}`,
  sky: 'SUNNY|CLOUDY|CLDY|RAIN|RAINY|SNOW|FOG|CLEAR|OVERCAST|FINE|SHOWERS|STORMS',
  feel: 'COLD|COOL|MILD|WARM|HOT|WINDY|HUMID|DRY|NICE',
  temperature: '{0-35}C|{0-35} C|{20-99}F|{20-99} F|{20-99} DEG|MINUS {1-20}',
  personal: `AGE {18-92} | AGE IS {18-92} YRS | BEEN HAM {2-65} YRS |
    HAM SINCE {1955-2024} | LIC IN {1955-2024} | RETIRED {job} | I WORK AS {job} |
    SKCC NR {100-29999} | MY XYL SAYS HI | JUST BACK ON CW AFTER {2-40} YRS`,
  job: 'ENGINEER|TEACHER|FARMER|PILOT|NURSE|DRIVER|DOCTOR|RADIO OP|ELECTRICIAN',
  remark: `CONDX {quality} TODAY | BAND IS {quality} | {band} WAS {quality} THIS MORNING |
    UR RIG DOING FB | UR SIG IS {quality} NW | PSE QRS | PSE RPT UR NAME | UR QTH AGN? |
    SRI {impairment} HR | NICE FIST HI HI | USING {keyName} | PSE QSY UP {1-5} |
    WKD {callsign} ON {band} | PSE <AS> | U R MY FIRST QSO ON {band} | HI HI`,
  quality: 'GUD|VY GUD|POOR|FB|NOT SO GUD|UP ES DOWN|NOISY|WEAK|STRONG|QUIET',
  band: '160|80M|80|40M|40|30M|20M|20|17M|15M|12M|10M|6M',
  keyName: 'STRAIGHT KEY|A BUG|PADDLES|OLD J38|VIBROPLEX|COOTIE|BEGALI KEY',
  closing: `TNX FER QSO {$otherName} | TNX FER NICE QSO ES HPE CUAGN | QSL VIA BURO |
    MNI TNX FER FB QSO | QSL VIA LOTW | MUST QRT NW | TKS QSO HPE CUL | NW QRU |
    MY QSL SURE VIA BUREAU | TIME FER DINNER | ENJOYED THE CHAT | TAKE CARE`,
  regards: `73|73|73 73|VY 73|73 ES GL|73 ES GUD DX|BEST 73|GL 73 GB|72|73 GN|
    73 ES 88|CUL 73 {$otherName}`,
  signOff: `{calls} <SK> | {calls} <SK> | <SK> {calls} TU | {calls} <SK> E E | {calls} <SK> EE | TU 73 EE |
    + {calls} <SK> CL | {calls} SK`,
};
