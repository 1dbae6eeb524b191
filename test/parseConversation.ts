const OVER_INTERVAL_MS = 10_000;

/**
 * Turns one over a line into overs. `>` marks ours, `@650` gives a tone other
 * than 700 Hz, and a line such as `+600` lets that many seconds pass.
 */
export function parseConversation(script) {
  let atMs = 0;
  return script
    .trim()
    .split(/\s*\n\s*/)
    .flatMap((line) => {
      if (/^\+\d+$/.test(line)) {
        atMs += 1000 * Number(line);
        return [];
      }
      const [, marker, tone = 700, text] = /^(> )?(?:@(\d+) )?(.*)$/.exec(line);
      const direction = marker ? 'tx' : 'rx';
      const over = { direction, text, toneHz: Number(tone), wpm: 20, atMs };
      atMs += OVER_INTERVAL_MS;
      return [over];
    });
}
