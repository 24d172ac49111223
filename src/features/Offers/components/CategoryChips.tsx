import {OFFER_CATEGORIES, type OfferCategory} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '@/shared/components/ChipGroup';
import {CATEGORY_ICONS} from '@/shared/res/categoryIcons';

interface CategoryChipsProps {
  selectedCategory: OfferCategory | undefined;
  onSelect: (category: OfferCategory | undefined) => void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipGroup
      accessibilityLabel={t('offers.categories.label')}
      options={OFFER_CATEGORIES.map(category => ({
        value: category,
        label: t(`offers.categories.${category}`),
        icon: CATEGORY_ICONS[category],
        iconColor: category,
      }))}
      selectedValue={selectedCategory}
      onSelect={onSelect}
    />
  );
}
