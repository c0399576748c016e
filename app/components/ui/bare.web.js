// Most of a screen is text and buttons. A browser has its own, at a fraction of the cost of
// React Native Web's, which wrap each one in gesture, hover and layout tracking.
import './bare.css';

function clampOf(lines) {
  if (!lines) return '';
  return lines === 1 ? 'bare-line' : 'bare-lines';
}

function textUnitOf({ allowFontScaling = true, maxFontSizeMultiplier }) {
  if (!allowFontScaling) return '16px';
  return maxFontSizeMultiplier && `min(1rem, ${16 * maxFontSizeMultiplier}px)`;
}

export function BareText({ role, 'aria-level': level = 1, numberOfLines, style, ...props }) {
  const Element = role === 'heading' ? `h${level}` : 'span';
  return (
    <Element
      role={role}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      className={`bare-text ${clampOf(numberOfLines)} ${props.className}`}
      style={{
        ...style,
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        '--text-unit': textUnitOf(props),
        WebkitLineClamp: numberOfLines,
      }}>
      {props.children}
    </Element>
  );
}

export function BareButton({
  onPress,
  className,
  accessibilityHint,
  accessibilityState,
  ...props
}) {
  const press = (event) => {
    event.stopPropagation();
    onPress?.(event);
  };
  return <button type="button" className={`bare-button ${className}`} onClick={press} {...props} />;
}
