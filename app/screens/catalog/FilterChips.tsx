import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { CATEGORIES } from '@/constants/categories';
import type { CatalogFilter } from '@/domain/catalog/catalogFilter';
import { listFamilies } from '@/domain/catalog/families';
import { useLanguage, useText } from '@/hooks/useLanguage';

const GROUPS = ['all', ...CATEGORIES, 'own'] as const;

interface FilterChipsProps {
  filter: CatalogFilter;
  onChange(filter: CatalogFilter): void;
}

export function FilterChips({
  filter: { group, familyId },
  onChange,
}: FilterChipsProps): ReactElement {
  const text = useText();
  const language = useLanguage();
  return (
    <>
      <ChipRow>
        {GROUPS.map((chipGroup) => (
          <Chip
            key={chipGroup}
            variant="large"
            label={text.catalog.groups[chipGroup]}
            isSelected={chipGroup === group}
            onPress={() => onChange({ group: chipGroup, familyId: null })}
          />
        ))}
      </ChipRow>
      {group !== 'all' && group !== 'own' && (
        <ChipRow key={group}>
          {listFamilies(group, language).map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === familyId}
              onPress={() => onChange({ group, familyId: id === familyId ? null : id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
