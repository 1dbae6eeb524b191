function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/**
 * Words of a usual contact and of plain English. Every letter occurs, and the
 * first rows need only the letters of the early lessons.
 */
export const WORDS = splitWords(`
  ME US USE SEE SUM SURE USER SEEM SEEK MERE SUN RUN MEN KEEN MENU SEEN ARM ASK
  EAR MAKE MARK SAME SEA MAP PEN PEAK SPARK SPEAK TEAM TUNE TEST NET MAST METER
  LAMP LEARN RULE SMALL TALK NEW WATER WEEK AIR LINE MILE LISTEN JAM PRIZE
  ABOUT AGAIN ANTENNA BAND BEAM BEST BOX CALL CLEAR CLOUDY CLUB CODE COLD COPY
  DAY DIPOLE DOWN EAST ENJOY EVENING EXTRA FINE FIRST FREEZE FRIEND FROM GLAD
  GOOD GREAT HAVE HEAR HERE HOME HOPE HOW JUST KEY KNOW LAKE LATER LOUD LUCK
  MANY MEET MORNING MUCH NAME NEAR NEXT NICE NIGHT NOISE NORTH OLD OVER PADDLE
  PARK POWER QUICK QUIET RADIO RAIN REPORT RIG RIVER SEND SIGNAL SIX SIZE SLOW
  SNOW SOLID SOON SOUTH STRONG SUMMIT SUNNY THANKS TIME TODAY TOWN VERTICAL
  VERY WARM WATTS WEAK WEATHER WEST WIND WIRE WITH WORK YAGI YEAR YOUR ZERO
`);

/** Prefixes that are often heard, each followed by a digit in a call sign. */
export const CALLSIGN_PREFIXES = splitWords(
  'K W N AA KB WA VE G M F DL EA I PA ON OH SM LA SP OK HA YO UA JA VK ZL ZS PY LU',
);

/** A lower-case word is a key of PHRASE_FIELDS, or `call` for a call sign. */
export const PHRASES = [
  'CQ CQ DE call K',
  'CQ POTA DE call',
  'QRZ? DE call',
  'DE call <KN>',
  'UR RST report <BK>',
  'R TU report',
  'NAME IS name',
  'OP name = HW?',
  'QTH city',
  'QTH NR city +',
  'GM name TNX FER CALL',
  'TNX FER QSO',
  'FB name',
  'WX weather',
  'WX weather, 12C',
  'PWR power',
  'RIG IC-705',
  'ANT IS antenna',
  'PSE QRS',
  'PSE AGN?',
  'PSE RPT UR NAME',
  'SRI QRM <AS>',
  'QSY 7.030',
  'QSL VIA BURO',
  'DE call/P',
  'HPE CUAGN',
  'TU 73 <SK>',
  '73 ES GL name',
];

export const PHRASE_FIELDS: Record<string, string[]> = {
  report: splitWords('599 5NN 579 559 569 449 339'),
  name: splitWords('ANN BOB JIM SUE TOM EVA HANS KEN MARIA PAT YUKI LUIS'),
  city: splitWords('BOSTON LONDON BERLIN OSLO TOKYO DENVER PARIS PERTH ROME'),
  weather: splitWords('SUNNY RAIN CLOUDY WINDY FOG'),
  power: splitWords('5W 10W 50W 100W 400W'),
  antenna: splitWords('DIPOLE YAGI VERT WIRE LOOP EFHW'),
};
