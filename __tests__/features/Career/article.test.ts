import {
  estimateReadingMinutes,
  parseArticle,
} from '@/features/Career/utils/article';

describe('parseArticle', () => {
  it.each(['\n', '\r\n'])(
    'splits paragraphs only at blank lines, with the line ending %j',
    lineEnding => {
      expect(
        parseArticle(['One', 'Two', ' ', '', 'Three'].join(lineEnding)),
      ).toEqual([
        {kind: 'paragraph', text: 'One\nTwo'},
        {kind: 'paragraph', text: 'Three'},
      ]);
    },
  );

  it('needs no blank line around headings and list items', () => {
    expect(parseArticle('# Title\nBring:\n- CV\nDone')).toEqual([
      {kind: 'heading', text: 'Title'},
      {kind: 'paragraph', text: 'Bring:'},
      {kind: 'listItem', text: 'CV'},
      {kind: 'paragraph', text: 'Done'},
    ]);
  });

  it.each(['#hashtag', '-20% tax', '<b>bold</b>'])(
    'keeps %s as plain text',
    text => {
      expect(parseArticle(text)).toEqual([{kind: 'paragraph', text}]);
    },
  );
});

describe('estimateReadingMinutes', () => {
  it.each([
    [1, 1],
    [400, 3],
  ])('rounds %i words up to %i minutes', (wordCount, expected) => {
    expect(
      estimateReadingMinutes(Array(wordCount).fill('word').join(' ')),
    ).toBe(expected);
  });
});
