import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SectionHeader} from '@/shared/components/SectionHeader';
import {styles} from '../styles/HomeSection.styles';

interface HomeSectionProps {
  title: string;
  onSeeAll: () => void;
  /** Spans the screen's full width. */
  children: ReactNode;
}

export function HomeSection({
  title,
  onSeeAll,
  children,
}: HomeSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={title} onSeeAll={onSeeAll} />
      </View>
      {children}
    </View>
  );
}
