import {brandColors, type Language} from '@zuckerl/contracts';
import escapeHtml from 'escape-html';
import type {MailContent} from './mailSender';

interface BrandedMail {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A short value in large type, such as a code. */
  highlight?: string;
  link?: {label: string; url: string};
  footnote: string;
}

const colors = brandColors.light;

function renderHighlight(highlight: string): string {
  return `<p style="margin:24px 0;padding:16px;border-radius:16px;background:${colors.accent};color:${colors.onAccent};font-size:30px;font-weight:700;letter-spacing:2px;text-align:center">${escapeHtml(highlight)}</p>`;
}

function renderLink({label, url}: {label: string; url: string}): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:24px 0;padding:16px;border-radius:16px;background:${colors.primary};color:${colors.onPrimary};font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderHtml({
  language,
  heading,
  paragraphs,
  highlight,
  link,
  footnote,
}: BrandedMail): string {
  return `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 12px;background:${colors.background};color:${colors.textPrimary};font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:${colors.surface}">
<div style="padding:20px 24px;background:${colors.primaryStrong};color:${colors.onPrimary};font-size:24px;font-weight:700">Zuckerl</div>
<div style="padding:24px">
<h1 style="margin:0;font-size:22px">${escapeHtml(heading)}</h1>
${paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}
${highlight ? renderHighlight(highlight) : ''}
${link ? renderLink(link) : ''}
<p style="margin:0;color:${colors.textSecondary};font-size:13px">${escapeHtml(footnote)}</p>
</div>
</div>
</body>
</html>`;
}

/** Lays a mail out in Zuckerl's colours, as HTML and as plain text. Every value stays text. */
export function renderBrandedMail(mail: BrandedMail): MailContent {
  const {subject, heading, paragraphs, highlight, link, footnote} = mail;
  const textBlocks = [
    heading,
    ...paragraphs,
    highlight,
    link && `${link.label}: ${link.url}`,
    footnote,
  ];
  return {
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderHtml(mail),
  };
}
