import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Spinner } from '../components/ui/Spinner';
import { View } from '../components/ui/View';
import { t } from '../utils/i18n';
import { useLater } from './useLater';

/** Draws the screen that `later.js` exports under the route's name. */
export function LaterScreen(props) {
  const { code, retry } = useLater();
  const Screen = code?.[props.route.name];
  if (Screen) return <Screen {...props} />;
  return (
    <View className="flex-1 bg-page">
      {retry && props.navigation.getState().type === 'stack' && <Header />}
      <View className="flex-1 justify-center">
        {retry ? (
          <EmptyState
            title={t('common.notLoaded.title')}
            text={t('common.notLoaded.text')}
            action={{ title: t('common.retry'), onPress: retry }}
          />
        ) : (
          <Spinner />
        )}
      </View>
    </View>
  );
}
