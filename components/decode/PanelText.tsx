import type { ComponentProps } from 'react';

import { AppText } from '@/components/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

/** One line whose scale is limited, so that large text goes to the transcript. */
export function PanelText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="footnote"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      {...props}
    />
  );
}
