import { useRefreshControl } from './useRefreshControl';
import { ScrollView, View } from './View';

/** A scrolling page with the usual margins, for content that does not grow with the data. */
export function Scroll({ onRefresh, className = 'gap-4', children, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      {...props}>
      <View className={`px-4 pb-8 pt-1 ${className}`}>{children}</View>
    </ScrollView>
  );
}
