import { useTranslation } from 'react-i18next';

import type { ImportCorrections, ImportJob, ImportSource } from '@/api/imports';
import { ChoiceRow } from '@/components/imports/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { CATEGORIES } from '@/domain/categories';
import { CATEGORY_ICONS } from '@/lib/category-icons';

const SOURCES: ImportSource[] = [
  'csv',
  'readingSite',
  'notes',
  'json',
  'goodreads',
  'storygraph',
  'librarything',
  'letterboxd',
  'imdb',
  'trakt',
  'netflix',
  'spotify',
  'opml',
  'googleMaps',
  'notion',
  'keep',
];
const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const STATUSES = ['done', 'todo'] as const;

export interface CorrectionProps {
  job: ImportJob;
  disabled: boolean;
  onCorrect: (corrections: ImportCorrections) => void;
}

/** The source, and whichever choices the file leaves open. */
export function PreviewChoices({ job, disabled, onCorrect }: CorrectionProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { defaultCategory, dateOrder, isFinished, mapping } = job.preview;
  return (
    <RowGroup>
      <ChoiceRow
        title={t('choices.source')}
        options={SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
        value={job.source}
        disabled={disabled}
        onSelect={(source) => onCorrect({ source, mapping: {} })}
      />
      {defaultCategory && (
        <ChoiceRow
          title={t(mapping.category ? 'choices.fallbackCategory' : 'choices.category')}
          message={t('choices.categoryMessage')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`common:categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={defaultCategory}
          disabled={disabled}
          onSelect={(category) => onCorrect({ defaultCategory: category })}
        />
      )}
      {isFinished !== null && (
        <ChoiceRow
          title={t('choices.status')}
          message={t('choices.statusMessage')}
          options={STATUSES.map((value) => ({ value, label: t(`choices.statuses.${value}`) }))}
          value={isFinished ? 'done' : 'todo'}
          disabled={disabled}
          onSelect={(status) => onCorrect({ isFinished: status === 'done' })}
        />
      )}
      {dateOrder && (
        <ChoiceRow
          title={t('choices.dateOrder')}
          message={t('choices.dateOrderMessage')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`choices.dateOrders.${value}`) }))}
          value={dateOrder}
          disabled={disabled}
          onSelect={(order) => onCorrect({ dateOrder: order })}
        />
      )}
    </RowGroup>
  );
}
