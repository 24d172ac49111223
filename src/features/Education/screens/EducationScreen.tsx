import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {PROGRAMME_LEVELS, type Programme} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {PagedList} from '@/shared/components/PagedList';
import {ResultCountRow} from '@/shared/components/ResultCountRow';
import {Screen} from '@/shared/components/Screen';
import {SearchField} from '@/shared/components/SearchField';
import {SegmentedControl} from '@/shared/components/SegmentedControl';
import type {DiscoverRouteParams} from '@/shared/routes/routeParams';
import {ProgrammeCard} from '../components/ProgrammeCard';
import {styles} from '../styles/EducationScreen.styles';
import {LEVEL_ILLUSTRATIONS} from '../utils/levelIllustrations';

function renderProgramme(programme: Programme): ReactElement {
  return <ProgrammeCard programme={programme} />;
}

export function EducationScreen({
  navigation,
  route,
}: NativeStackScreenProps<DiscoverRouteParams, 'Education'>): ReactElement {
  const {t} = useTranslation();
  // The route holds the selected segment. A deep link can put any text there.
  const level =
    PROGRAMME_LEVELS.find(value => value === route.params?.level) ??
    'university';
  const [searchQuery, setSearchQuery] = useState('');
  const query = usePagedQuery('listProgrammes', {
    level,
    query: searchQuery || undefined,
  });

  return (
    <Screen title={t('education.title')} updatedAt={query.updatedAt}>
      <View style={styles.filters}>
        <SegmentedControl
          isStretched
          accessibilityLabel={t('education.level')}
          options={PROGRAMME_LEVELS.map(value => ({
            value,
            label: t(`education.segments.${value}`),
          }))}
          selectedValue={level}
          onSelect={value => navigation.setParams({level: value})}
        />
        <SearchField
          placeholder={t('education.search')}
          onSearch={setSearchQuery}
        />
      </View>
      <ResultCountRow
        totalCount={query.totalCount}
        formatCount={count =>
          t(
            level === 'master'
              ? 'education.masterCount'
              : 'education.programmeCount',
            {count},
          )
        }
      />
      <PagedList
        key={`${level}/${searchQuery}`}
        query={query}
        renderItem={renderProgramme}
        cardVariant="compact"
        emptyMessage={{
          illustration: searchQuery
            ? 'magnifyingGlassTiltedLeft'
            : LEVEL_ILLUSTRATIONS[level],
          title: t('education.empty.title'),
          description: t(
            searchQuery
              ? 'education.empty.noMatch'
              : 'education.empty.description',
          ),
        }}
      />
    </Screen>
  );
}
