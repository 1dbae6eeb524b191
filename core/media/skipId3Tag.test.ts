import { createMemorySource, readText } from '@/core/wav/ByteSource';

import { skipId3Tag } from './skipId3Tag';

const TAG = 'ID3\x03\0\0\0\0\x01\x02' + 'x'.repeat(130);

test.each([
  ['after a tag', `${TAG}fLaC`, 'fLaC'],
  ['of a file without a tag', 'fLaC', 'fLaC'],
  ['after a truncated tag', TAG.slice(0, 50), ''],
])('returns the content %s', (_, content, expected) => {
  const source = skipId3Tag(createMemorySource(Buffer.from(content)));

  expect(readText(source, 0, source.getSizeBytes())).toBe(expected);
});
