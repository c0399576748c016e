import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { t } from '../../utils/i18n';

const ROOM = { paddingVertical: 32 };

export function Spinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={ROOM} />;
}
