import { memo } from 'react';
import { money, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { openDialog } from '../ui/dialogs';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Ring } from '../ui/Ring';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { PieceSheet } from './PieceSheet';

/** A counted heading with what its tasks cost. With `onPress` it folds its group. */
export function CountedHeading({ title, count, mils, currency, isOpen, onPress }) {
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      className="flex-row items-center gap-1.5 px-1 pb-2 pt-2.5"
      {...(onPress ? { onPress, 'aria-expanded': isOpen } : { role: 'heading', 'aria-level': 2 })}>
      <Text variant="label" tone="quiet" numberOfLines={2} className="shrink">
        {t('project.groupCount', { title, count })}
      </Text>
      {onPress && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="quiet" />}
      <Text variant="label" tone="quiet" className="grow text-right">
        {mils > 0 ? money(mils, currency) : ''}
      </Text>
    </Frame>
  );
}

export const PieceHeading = memo(function PieceHeading({ piece, project, readOnly }) {
  const { done, total, percent, finished, spent, forecast } = piece.summary;
  const name = piece.name ?? t('project.piece.none');
  return (
    <View className="flex-row items-center gap-3 pb-2 pl-1 pt-3">
      <Ring
        size={46}
        percent={percent}
        tone={finished ? 'good' : 'accent'}
        label={t('project.progressOf', { character: name })}
      />
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="name">
          {name}
        </Text>
        <Text variant="small" tone="quiet">
          {t(forecast > 0 ? 'project.piece.facts' : 'project.doneOf', {
            done,
            total,
            spent: shortMoney(spent, project.currency),
            forecast: shortMoney(forecast, project.currency),
          })}
        </Text>
      </View>
      {piece.name && !readOnly && (
        <IconButton
          kind="plain"
          icon="edit-2"
          label={t('project.piece.rename', { name })}
          onPress={() => openDialog(PieceSheet, { projectId: project.id, piece })}
        />
      )}
    </View>
  );
});
