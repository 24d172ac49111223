import {renderBrandedMail} from '../../../backend/src/mail/brandedMail';

describe('renderBrandedMail', () => {
  it('escapes markup in every value', () => {
    const markup = '"><script>';

    const {html} = renderBrandedMail({
      language: 'en',
      subject: markup,
      heading: markup,
      paragraphs: [markup],
      highlight: markup,
      link: {label: markup, url: markup},
      footnote: markup,
    });

    expect(html).toContain('&quot;&gt;&lt;script&gt;');
    expect(html).not.toContain('<script>');
  });
});
