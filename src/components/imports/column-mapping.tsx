import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/imports/choice-row';
import type { CorrectionProps } from '@/components/imports/preview-choices';
import { SettingsSection } from '@/components/settings/settings-section';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';

const MAIN_FIELDS = ['title', 'creator', 'status', 'note', 'recommender'] as const;
const ALL_FIELDS = [
  ...MAIN_FIELDS,
  'reason',
  'category',
  'year',
  'doneAt',
  'addedAt',
  'comment',
  'review',
  'verdict',
  'address',
  'link',
] as const;

export function ColumnMapping({ job, disabled, onCorrect }: CorrectionProps) {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(false);
  const options = [
    ...job.preview.columns.map((column) => ({ value: column, label: column })),
    { value: null, label: t('columns.excluded') },
  ];

  return (
    <SettingsSection title={t('columns.title')}>
      <RowGroup>
        {(isExpanded ? ALL_FIELDS : MAIN_FIELDS).map((field) => (
          <ChoiceRow
            key={field}
            title={t(`fields.${field}`)}
            message={t('columns.message')}
            options={options}
            value={job.preview.mapping[field] ?? null}
            disabled={disabled}
            onSelect={(column) =>
              onCorrect({ mapping: { ...job.corrections.mapping, [field]: column } })
            }
          />
        ))}
        <Button
          variant="link"
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'columns.fewer' : 'columns.more')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
    </SettingsSection>
  );
}
