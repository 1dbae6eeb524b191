import {
  createKeying,
  createSteadyKeying,
  type Keying,
} from '@/core/morse/keying';
import {
  getReceivedWpm,
  getReplyText,
  getReplyToneHz,
  type Conversation,
  type ReplyKind,
} from '@/core/morse/replyMessages';
import type { Settings } from '@/core/settings/settings';

/** Long enough to turn a VOX knob, short enough for a radio at full power. */
export const TEST_TONE_DURATION_S = 5;

export interface TextRequest {
  kind: 'message' | 'practice';
  text: string;
}

export type SendRequest =
  | TextRequest
  | { kind: 'reply'; conversation: Conversation; replyKind: ReplyKind }
  | { kind: 'testTone' };

export interface KeyedTone {
  keying: Keying;
  toneHz: number;
  level: number;
}

function createRequestKeying(request: SendRequest, settings: Settings): Keying {
  switch (request.kind) {
    case 'message':
    case 'practice':
      return createKeying(request.text, {
        wpm: settings.wpm,
        farnsworthWpm: settings.farnsworthSpacing
          ? settings.farnsworthWpm
          : undefined,
        hasLeadIn: settings.voxLeadIn && request.kind === 'message',
      });
    case 'reply': {
      const { conversation, replyKind } = request;
      return createKeying(
        getReplyText(conversation, replyKind, settings.ownCall),
        {
          wpm: conversation.usesReceivedSpeed
            ? getReceivedWpm(conversation.station)
            : settings.wpm,
          hasLeadIn: settings.voxLeadIn,
        },
      );
    }
    case 'testTone':
      return createSteadyKeying(1000 * TEST_TONE_DURATION_S);
  }
}

/** Returns what `request` sounds like under `settings`. */
export function createKeyedTone(
  request: SendRequest,
  settings: Settings,
): KeyedTone {
  return {
    keying: createRequestKeying(request, settings),
    toneHz:
      request.kind === 'reply'
        ? getReplyToneHz(request.conversation.station)
        : settings.toneHz,
    level: settings.outputLevel,
  };
}
