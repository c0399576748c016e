import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from '../../device/safeArea';
import { classProps } from '../../theme/styling';
import { t } from '../../utils/i18n';
import { holdOffTaps } from './holdOffTaps';
import { IconButton } from './IconButton';
import { Rise } from './Motion';
import { Overlay } from './Overlay';
import { RouteOverlay } from './RouteOverlay';
import { Text } from './Text';
import { KeyboardAvoidingView, ScrollView, View } from './View';

const AT_THE_FOOT = { flex: 1, justifyContent: 'flex-end' };

function SheetFrame({ title, onClose, actions, footer, holdsList, children }) {
  const { top, bottom } = useSafeAreaInsets();
  useLayoutEffect(() => {
    holdOffTaps();
    return holdOffTaps;
  }, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ ...AT_THE_FOOT, paddingTop: top + 24 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="scrim"
        {...classProps('absolute inset-0 bg-scrim')}
        onPress={onClose}
      />
      <Rise>
        <View
          className="w-full max-w-column shrink self-center rounded-t-sheet bg-page"
          style={{ paddingBottom: bottom }}>
          <View className="flex-row items-center gap-1 pb-1 pl-5 pr-3 pt-3">
            <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            {actions}
            <IconButton kind="plain" icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {holdsList ? (
            <View className="h-[480px] shrink">{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5 pb-4 pt-1">{children}</View>
            </ScrollView>
          )}
          {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
        </View>
      </Rise>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open while mounted. `holdsList` is for a child that scrolls by itself. */
export function Sheet(props) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
    </Overlay>
  );
}

/** The frame of a route that is listed with `sheet: true`. */
export function SheetScreen(props) {
  const navigation = useNavigation();
  const onClose = props.onClose ?? navigation.goBack;
  return (
    <RouteOverlay label={props.title} onClose={onClose}>
      <SheetFrame {...props} onClose={onClose} />
    </RouteOverlay>
  );
}
