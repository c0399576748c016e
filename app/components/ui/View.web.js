// Plain elements cost a fraction of React Native Web's views. They have no `onLayout`.
import './bare.css';

export function View({ className = '', testID, accessible, collapsable, ...props }) {
  return <div {...props} className={`bare-view ${className}`} data-testid={testID} />;
}

export function ScrollView({ horizontal, className = '', onScroll, children, ...props }) {
  const bar = props.showsHorizontalScrollIndicator === false ? '[scrollbar-width:none]' : '';
  return (
    <View
      className={`${horizontal ? 'bare-scroll-x' : 'bare-scroll-y'} ${bar} ${className}`}
      onScroll={onScroll}>
      <View className={`${horizontal ? 'flex-row' : ''} ${props.contentContainerClassName ?? ''}`}>
        {children}
      </View>
    </View>
  );
}

// A browser makes room for its keyboard by itself.
export const KeyboardAvoidingView = ({ behavior, ...props }) => <View {...props} />;
