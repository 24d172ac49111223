import {
  CONTENT_STATES,
  CONTEST_SCOPES,
  FEDERAL_STATES,
  JOB_TYPES,
  OFFER_CATEGORIES,
  OFFER_KINDS,
  PROGRAMME_LEVELS,
  TREND_TOPICS,
} from '@zuckerl/contracts';
import type {MessageKey, Translate} from '../../shared/i18n/useMessages';

const CHOICE_VALUES = {
  category: OFFER_CATEGORIES,
  contentState: CONTENT_STATES,
  kind: OFFER_KINDS,
  level: PROGRAMME_LEVELS,
  region: FEDERAL_STATES,
  scope: CONTEST_SCOPES,
  state: FEDERAL_STATES,
  topic: TREND_TOPICS,
  type: JOB_TYPES,
};

export type ChoiceFieldName = keyof typeof CHOICE_VALUES;

export interface Choice {
  value: string;
  label: string;
}

export function isChoiceFieldName(name: string): name is ChoiceFieldName {
  return name in CHOICE_VALUES;
}

export function getChoiceLabel(
  translate: Translate,
  name: ChoiceFieldName,
  value: string,
): string {
  // Federal states keep their German names in both languages.
  return CHOICE_VALUES[name] === FEDERAL_STATES
    ? value
    : translate(`choices.${name}.${value}` as MessageKey);
}

export function getChoices(
  translate: Translate,
  name: ChoiceFieldName,
): Choice[] {
  return CHOICE_VALUES[name].map(value => ({
    value,
    label: getChoiceLabel(translate, name, value),
  }));
}
