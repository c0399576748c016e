import { StatusBar } from 'expo-status-bar';
import { Pressable, useWindowDimensions } from 'react-native';
import { useBrightScreen } from '../../hooks/useBrightScreen';
import { classProps } from '../../theme/styling';
import { t } from '../../utils/i18n';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { LinkCode } from './LinkCode';

const TEXT = {
  tone: 'on-accent',
  className: 'max-w-full px-5 text-center',
  maxFontSizeMultiplier: 1.3,
};

/** The code as large and as bright as the screen allows. */
export function BrightCode({ user, onClose }) {
  const { width, height } = useWindowDimensions();
  useBrightScreen();
  return (
    <Overlay label={t('profile.code.title')} onClose={onClose}>
      <StatusBar style="dark" />
      <Pressable
        role="button"
        aria-label={t('profile.code.closeFullScreen')}
        {...classProps('flex-1 items-center justify-center bg-paper')}
        onPress={onClose}>
        <Text variant="title" numberOfLines={2} {...TEXT}>
          {user.displayName}
        </Text>
        <Text variant="name" {...TEXT}>
          {t('profile.username', { username: user.username })}
        </Text>
        <LinkCode link={user.shareUrl} size={Math.min(width, height * 0.6)} />
        <Text {...TEXT}>{t('profile.code.tapToClose')}</Text>
      </Pressable>
    </Overlay>
  );
}
