// Compares lookupCountry with a JSON list of
// { callsign, expectedCountry, expectedDxcc }, where null and 0 mean no entity.
// Usage: npm run check:countries -- CASES.json
import { readFileSync } from 'node:fs';

import { lookupCountry } from '@/core/callsign/lookupCountry';
import { resolveArgumentPath } from '@/scripts/node/commandLine';

interface LookupCase {
  callsign: string;
  expectedCountry: string | null;
  expectedDxcc: number;
}

function checkCase(lookupCase: LookupCase): boolean {
  const { callsign, expectedCountry, expectedDxcc } = lookupCase;
  const { countryName = null, dxccCode = 0 } = lookupCountry(callsign) ?? {};
  const passes = countryName === expectedCountry && dxccCode === expectedDxcc;
  if (!passes) {
    console.log(
      `${callsign}: expected ${expectedCountry} (${expectedDxcc}), got ${countryName} (${dxccCode})`,
    );
  }
  return passes;
}

const casesPath = process.argv[2];
if (!casesPath) {
  console.error('Usage: npm run check:countries -- CASES.json');
  process.exit(2);
}
const cases: LookupCase[] = JSON.parse(
  readFileSync(resolveArgumentPath(casesPath), 'utf8'),
);
const passCount = cases.filter(checkCase).length;
console.log(`${passCount} of ${cases.length} cases pass`);
process.exitCode = passCount === cases.length ? 0 : 1;
