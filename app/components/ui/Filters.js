import { t } from '../../utils/i18n';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { SectionTitle } from './SectionTitle';

export function FilterButton({ count, isOpen, onPress }) {
  return (
    <IconButton
      icon="sliders"
      label={count > 0 ? t('common.filtersOn', { count }) : t('common.filters')}
      kind={isOpen ? 'primary' : 'outline'}
      count={count}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  );
}

/** An inline card of chip groups. */
export function FilterCard({ onClear, children }) {
  return (
    <Card className="gap-3">
      <SectionTitle
        title={t('common.filters')}
        action={{ title: t('common.clear'), onPress: onClear }}
        className="-my-3"
      />
      {children}
    </Card>
  );
}
