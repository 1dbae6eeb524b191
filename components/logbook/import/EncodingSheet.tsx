import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Sheet } from '@/components/Sheet';
import type { Encoding } from '@/core/adif/encodings';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStores } from '@/hooks/useStores';

const ENCODING_LABELS: Record<Encoding, string> = {
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-874': 'Thai (Windows-874)',
  shift_jis: 'Japanese (Shift JIS)',
  gb18030: 'Simplified Chinese (GB 18030)',
  big5: 'Traditional Chinese (Big5)',
  'euc-kr': 'Korean (EUC-KR)',
  'utf-16le': 'Unicode (UTF-16)',
  'utf-16be': 'Unicode (UTF-16, big-endian)',
  'utf-8': 'UTF-8 anyway, losing the letters shown as �',
};

/** Lets the user pick the encoding of a file that is not UTF-8, by how it reads. */
export function EncodingSheet() {
  const { logbook } = useStores();
  const currentQuestion = useStore(logbook, (state) => state.encodingQuestion);
  const question = useLastNonNull(currentQuestion);
  if (question === null) {
    return null;
  }

  return (
    <Sheet
      isOpen={currentQuestion !== null}
      onClose={() => question.chooseEncoding(null)}
      title="Which one reads right?"
    >
      <AppText color="textSecondary">
        {question.fileName} is not UTF-8. Tap the line with the right letters to
        import it.
      </AppText>
      <Card>
        {question.previews.map(({ encoding, text }) => (
          <LinkRow
            key={encoding}
            title={text || ENCODING_LABELS[encoding]}
            description={text && ENCODING_LABELS[encoding]}
            onPress={() => question.chooseEncoding(encoding)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
