import type { ReplyKind } from '@/core/morse/replyMessages';

export const SEND_REPLY_LABELS: Record<ReplyKind, string> = {
  answer: 'Send answer',
  exchange: 'Send exchange',
  signOff: 'Send 73',
  repeatRequest: 'Ask to repeat',
  slowDownRequest: 'Ask to slow down',
};
