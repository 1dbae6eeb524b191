export const CREDITS = [
  {
    title: 'Country data',
    description:
      'Big CTY by Jim Reisert, AD1C, as packaged by Ham2K. MIT licence.',
  },
  {
    title: 'Off-air recordings',
    description:
      'Harris Butler’s MorseDecode and CWformer projects, used to tune the decoder and train Autocorrect. MIT licence.',
  },
  {
    title: 'English word frequencies',
    description: 'SUBTLEX-US by Marc Brysbaert and Boris New.',
  },
  {
    title: 'Type and icons',
    description: 'Space Mono, SIL Open Font License. Ionicons, MIT licence.',
  },
];
