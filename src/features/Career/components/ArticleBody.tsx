import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {styles} from '../styles/ArticleBody.styles';
import {parseArticle, type ArticleBlock} from '../utils/article';

function ArticleBlockView({kind, text}: ArticleBlock): ReactElement {
  switch (kind) {
    case 'heading':
      return (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {text}
        </AppText>
      );
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <AppText aria-hidden color="primaryText" style={styles.bullet}>
            •
          </AppText>
          <AppText selectable style={[styles.text, styles.listItemText]}>
            {text}
          </AppText>
        </View>
      );
    case 'paragraph':
      return (
        <AppText selectable style={styles.text}>
          {text}
        </AppText>
      );
  }
}

export function ArticleBody({body}: {body: string}): ReactElement {
  return (
    <View style={styles.article}>
      {parseArticle(body).map((block, index) => (
        <ArticleBlockView key={index} {...block} />
      ))}
    </View>
  );
}
