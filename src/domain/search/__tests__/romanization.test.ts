import { romanizeByPronunciation, romanizeBySyllable } from '../romanization';

test.each([
  ['신라', 'silla', 'sinra'],
  ['종로', 'jongno', 'jongro'],
  ['국민', 'gungmin', 'gukmin'],
  ['설악', 'seorak', 'seolak'],
  ['금융', 'geumyung', 'geumyung'],
  ['동양', 'dongyang', 'dongyang'],
  ['두산2우b', 'dusan2ub', 'dusan2ub'],
])(
  '%s is %s by pronunciation and %s by syllable',
  (text, expectedByPronunciation, expectedBySyllable) => {
    expect(romanizeByPronunciation(text)).toBe(expectedByPronunciation);
    expect(romanizeBySyllable(text)).toBe(expectedBySyllable);
  },
);
