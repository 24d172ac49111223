import type {Programme} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import type {IconName} from '@/shared/components/Icon';

interface ProgrammeAttribute {
  icon: IconName;
  label: string;
  value: string;
}

/** The city, the duration if it is known, and the language. */
export function listProgrammeAttributes(
  {city, durationSemesters, language}: Programme,
  t: TFunction,
): ProgrammeAttribute[] {
  const attributes: ProgrammeAttribute[] = [
    {icon: 'map-marker-outline', label: t('education.city'), value: city},
  ];
  if (durationSemesters) {
    attributes.push({
      icon: 'clock-outline',
      label: t('education.duration'),
      value: t('education.semesterCount', {count: durationSemesters}),
    });
  }
  attributes.push({
    icon: 'translate',
    label: t('education.language'),
    value: language,
  });
  return attributes;
}
