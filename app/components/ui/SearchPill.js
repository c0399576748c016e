import { t } from '../../utils/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

const PILL = 'min-h-12 flex-row items-center gap-2 rounded-control bg-chip pl-3.5';

export function SearchPill({ label, value, onChangeText, className = '', ...input }) {
  return (
    <View className={`${PILL} ${className}`}>
      <Icon name="search" size={18} tone="quiet" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-12 flex-1"
        {...input}
      />
      {Boolean(value) && (
        <IconButton
          kind="plain"
          icon="x"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like the pill, and opens a search screen. */
export function SearchLink({ label, title = label, onPress, className = '' }) {
  return (
    <Tap label={label} className={`${PILL} pr-2 ${className}`} onPress={onPress}>
      <Icon name="search" size={18} tone="quiet" />
      <Text tone="quiet" numberOfLines={1} className="flex-1">
        {title}
      </Text>
    </Tap>
  );
}
