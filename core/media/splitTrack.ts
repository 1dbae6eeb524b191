import {
  EncodedPacketSink,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import { SEGMENT_SAMPLE_COUNT, type MediaSegment } from './MediaSegment';
import type { PacketMuxer } from './createPacketMuxer';

/** Bounds the work between two yields, and what a damaged packet can cost. */
const MAX_SEGMENT_DURATION_S = 5;
/** Bounds a segment whose packets declare no duration. */
const MAX_SEGMENT_PACKET_COUNT = 1000;
/** Opus, unlike the other codecs, only converges on its exact state. */
const MIN_PRE_ROLL_S = 0.3;

/** Reads the packets of `track` in order, and muxes them into segments. */
export async function* splitTrack(
  track: InputAudioTrack,
  muxPackets: PacketMuxer,
): AsyncGenerator<MediaSegment> {
  const samplesPerSecond =
    (await track.getSampleRate()) * (await track.getNumberOfChannels());
  const segmentDurationS = Math.min(
    MAX_SEGMENT_DURATION_S,
    SEGMENT_SAMPLE_COUNT / samplesPerSecond,
  );
  const preRollDurationS = Math.max(
    MIN_PRE_ROLL_S,
    (await track.getPreRollDuration()) ?? 0,
  );

  let preRoll: EncodedPacket[] = [];
  for await (const packets of readPacketGroups(track, segmentDurationS)) {
    yield {
      bytes: await muxPackets([...preRoll, ...packets]),
      preRollBytes: preRoll.length > 0 ? await muxPackets(preRoll) : null,
      durationMs: 1000 * sumDurations(packets),
    };
    preRoll = takeLastPackets(packets, preRollDurationS);
  }
}

async function* readPacketGroups(
  track: InputAudioTrack,
  groupDurationS: number,
): AsyncGenerator<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getFirstPacket();
  while (packet) {
    const packets: EncodedPacket[] = [];
    let durationS = 0;
    while (
      packet &&
      durationS < groupDurationS &&
      packets.length < MAX_SEGMENT_PACKET_COUNT
    ) {
      packets.push(packet);
      durationS += packet.duration;
      packet = await sink.getNextPacket(packet);
    }
    yield packets;
  }
}

function sumDurations(packets: EncodedPacket[]): number {
  return packets.reduce((sum, packet) => sum + packet.duration, 0);
}

function takeLastPackets(
  packets: EncodedPacket[],
  minDurationS: number,
): EncodedPacket[] {
  let startIndex = packets.length;
  let durationS = 0;
  while (startIndex > 0 && durationS < minDurationS) {
    durationS += packets[--startIndex].duration;
  }
  return packets.slice(startIndex);
}
