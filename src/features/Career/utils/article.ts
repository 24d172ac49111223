const HEADING_PREFIX = '# ';
const LIST_ITEM_PREFIX = '- ';
const WORDS_PER_MINUTE = 180;

export interface ArticleBlock {
  kind: 'heading' | 'listItem' | 'paragraph';
  text: string;
}

/** Splits a tip's body into blocks. Consecutive lines of plain text form one paragraph. */
export function parseArticle(body: string): ArticleBlock[] {
  const blocks: ArticleBlock[] = [];
  const lines = body.split('\n').map(line => line.trim());

  lines.forEach((line, index) => {
    const previousBlock = blocks[blocks.length - 1];
    if (line === '') {
      return;
    }
    if (line.startsWith(HEADING_PREFIX)) {
      blocks.push({kind: 'heading', text: line.slice(HEADING_PREFIX.length)});
    } else if (line.startsWith(LIST_ITEM_PREFIX)) {
      blocks.push({
        kind: 'listItem',
        text: line.slice(LIST_ITEM_PREFIX.length),
      });
    } else if (previousBlock?.kind === 'paragraph' && lines[index - 1] !== '') {
      previousBlock.text += `\n${line}`;
    } else {
      blocks.push({kind: 'paragraph', text: line});
    }
  });
  return blocks;
}

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}
