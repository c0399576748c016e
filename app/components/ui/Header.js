import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

export function HeaderBar({ children }) {
  return <View className="flex-row items-center gap-1.5 px-3.5 pb-2 pt-3">{children}</View>;
}

/** Back, a title, and children as buttons at the right. */
export function Header({ title, subtitle, children }) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <View className="flex-1 px-1">
        {Boolean(title) && (
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.2}
            numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" tone="quiet" numberOfLines={1} className="-mt-0.5">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}
