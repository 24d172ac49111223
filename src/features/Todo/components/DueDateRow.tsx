import {startOfMinute} from 'date-fns/startOfMinute';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {IconButton} from '@/shared/components/IconButton';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/appServices';
import type {DateTimePickerMode} from '@/shared/services/dateTimePicker';
import {useDueDayFormatter} from '../hooks/useDueDayFormatter';
import {styles} from '../styles/DueDateRow.styles';
import {getNextFullHour} from '../utils/taskSuggestions';

interface PickerChipProps {
  text: string;
  label?: string;
  isExpanded: boolean;
  onPress: () => void;
}

function PickerChip({
  text,
  label,
  isExpanded,
  onPress,
}: PickerChipProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label ? `${label}, ${text}` : text}
      aria-expanded={isExpanded}
      hitSlop={{top: 6, bottom: 6}}
      onPress={onPress}
      style={styles.chip(isExpanded)}>
      <AppText variant="label" color={isExpanded ? 'onPrimary' : 'primaryText'}>
        {text}
      </AppText>
    </PressableSurface>
  );
}

interface DueDateRowProps {
  dueAt: string | undefined;
  onChange: (dueAt: string | undefined) => void;
}

export function DueDateRow({dueAt, onChange}: DueDateRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const formatDueDay = useDueDayFormatter();
  const {DateTimePicker} = useServices();
  const [picker, setPicker] = useState<{
    mode: DateTimePickerMode;
    previousDueAt?: string;
  } | null>(null);

  function togglePicker(mode: DateTimePickerMode): void {
    Keyboard.dismiss();
    setPicker(picker?.mode === mode ? null : {mode, previousDueAt: dueAt});
    if (!dueAt) {
      onChange(getNextFullHour(new Date()).toISOString());
    }
  }

  function resetDueAt(newDueAt: string | undefined): void {
    setPicker(null);
    onChange(newDueAt);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Icon name="calendar-blank-outline" color="primaryText" />
          <AppText variant="bodyMedium">{t('todo.due.label')}</AppText>
        </View>
        <View style={styles.controls}>
          <PickerChip
            text={dueAt ? formatDueDay(dueAt) : t('todo.due.add')}
            label={dueAt && t('todo.due.date')}
            isExpanded={picker?.mode === 'date'}
            onPress={() => togglePicker('date')}
          />
          {dueAt !== undefined && (
            <>
              <PickerChip
                text={formatTime(dueAt)}
                label={t('todo.due.time')}
                isExpanded={picker?.mode === 'time'}
                onPress={() => togglePicker('time')}
              />
              <IconButton
                icon="close-circle"
                label={t('todo.due.remove')}
                size={24}
                color="textSecondary"
                background={null}
                onPress={() => resetDueAt(undefined)}
              />
            </>
          )}
        </View>
      </View>
      {picker && dueAt !== undefined && (
        <DateTimePicker
          key={picker.mode}
          mode={picker.mode}
          label={t(`todo.due.${picker.mode}`)}
          value={new Date(dueAt)}
          onChange={value => onChange(startOfMinute(value).toISOString())}
          onDone={() => setPicker(null)}
          onCancel={() => resetDueAt(picker.previousDueAt)}
        />
      )}
    </View>
  );
}
