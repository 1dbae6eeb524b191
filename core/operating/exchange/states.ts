import { lookupCountry } from '@/core/callsign/lookupCountry';

function parseStateList(list: string): Map<string, string> {
  return new Map(
    list.split(/,\s+/).map((entry) => [entry.slice(3), entry.slice(0, 2)]),
  );
}

const US_CODES_BY_NAME = parseStateList(
  `AL ALABAMA, AK ALASKA, AZ ARIZONA, AR ARKANSAS, CA CALIFORNIA, CA CALIF,
  CO COLORADO, CT CONNECTICUT, CT CONN, DC DC, DE DELAWARE, FL FLORIDA, FL FLA,
  GA GEORGIA, HI HAWAII, ID IDAHO, IL ILLINOIS, IN INDIANA, IA IOWA, KS KANSAS,
  KY KENTUCKY, LA LOUISIANA, ME MAINE, MD MARYLAND, MA MASSACHUSETTS, MA MASS,
  MI MICHIGAN, MI MICH, MN MINNESOTA, MN MINN, MS MISSISSIPPI, MO MISSOURI,
  MT MONTANA, NE NEBRASKA, NV NEVADA, NH NEW HAMPSHIRE, NJ NEW JERSEY,
  NM NEW MEXICO, NY NEW YORK, NC NORTH CAROLINA, ND NORTH DAKOTA, OH OHIO,
  OK OKLAHOMA, OR OREGON, PA PENNSYLVANIA, RI RHODE ISLAND, SC SOUTH CAROLINA,
  SD SOUTH DAKOTA, TN TENNESSEE, TN TENN, TX TEXAS, UT UTAH, VT VERMONT,
  VA VIRGINIA, WA WASHINGTON, WV WEST VIRGINIA, WI WISCONSIN, WY WYOMING`,
);
const CANADIAN_CODES_BY_NAME = parseStateList(
  `AB ALBERTA, BC BRITISH COLUMBIA, MB MANITOBA, NB NEW BRUNSWICK,
  NL NEWFOUNDLAND, NS NOVA SCOTIA, NT NWT, NU NUNAVUT, ON ONTARIO, ON ONT,
  PE PEI, QC QUEBEC, SK SASKATCHEWAN, YT YUKON`,
);

export const STATE_CODES_BY_NAME: ReadonlyMap<string, string> = new Map([
  ...US_CODES_BY_NAME,
  ...CANADIAN_CODES_BY_NAME,
]);
export const STATE_CODES: ReadonlySet<string> = new Set(
  STATE_CODES_BY_NAME.values(),
);

const STATE_CODES_BY_DXCC_PREFIX: Record<string, ReadonlySet<string>> = {
  K: new Set(US_CODES_BY_NAME.values()),
  KH6: new Set(['HI']),
  VE: new Set(CANADIAN_CODES_BY_NAME.values()),
};

/** Returns the codes of the states or provinces in the country of `callsign`. */
export function getHomeStates(callsign: string): ReadonlySet<string> {
  const dxccPrefix = lookupCountry(callsign)?.dxccPrefix ?? '';
  return STATE_CODES_BY_DXCC_PREFIX[dxccPrefix] ?? new Set();
}
