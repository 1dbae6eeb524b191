/**
 * Libraries that npm packages compile in or download at build time, and that
 * have no manifest here.
 */
export const NATIVE_LIBRARIES = [
  {
    name: 'FFmpeg',
    license: 'LGPL-2.1-or-later',
    credit:
      'This app uses libraries of FFmpeg 8.0.1, copyright the FFmpeg developers, as shared libraries that can be replaced. The source is at https://ffmpeg.org/download.html, and the build is from https://github.com/software-mansion-labs/rn-audio-libs.',
  },
  {
    name: 'Ogg, Opus, opusfile and Vorbis',
    license: 'BSD-3-Clause',
    credit: 'Copyright Xiph.Org Foundation and contributors.',
  },
  { name: 'miniaudio', license: 'MIT-0', credit: 'Copyright David Reid.' },
  {
    name: 'PFFFT',
    license: 'BSD-3-Clause',
    credit:
      'Copyright Julien Pommier and the University Corporation for Atmospheric Research.',
  },
  {
    name: 'concurrentqueue',
    license: 'BSD-2-Clause',
    credit: 'Copyright Cameron Desrochers.',
  },
  {
    name: 'WebKit Web Audio',
    license: 'BSD-2-Clause',
    credit: 'Copyright Google Inc. and Apple Inc.',
  },
  {
    name: 'Oboe, AndroidX and Media3',
    license: 'Apache-2.0',
    credit: 'Copyright The Android Open Source Project.',
  },
  {
    name: 'Kotlin',
    license: 'Apache-2.0',
    credit: 'Copyright JetBrains s.r.o.',
  },
  {
    name: 'OkHttp and Okio',
    license: 'Apache-2.0',
    credit: 'Copyright Square, Inc.',
  },
  {
    name: 'LiteRT and TensorFlow Lite',
    license: 'Apache-2.0',
    credit: 'Copyright The TensorFlow Authors.',
  },
  {
    name: 'Hermes, Yoga and Fresco',
    license: 'MIT',
    credit: 'Copyright Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'Folly, fbjni and SoLoader',
    license: 'Apache-2.0',
    credit: 'Copyright Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'glog and double-conversion',
    license: 'BSD-3-Clause',
    credit: 'Copyright Google Inc. and the V8 project authors.',
  },
  {
    name: 'fmt and fast_float',
    license: 'MIT',
    credit: 'Copyright Victor Zverovich and the fast_float authors.',
  },
  { name: 'Boost', license: 'BSL-1.0', credit: 'Copyright the Boost authors.' },
  { name: 'SQLite', license: 'blessing', credit: 'In the public domain.' },
];
