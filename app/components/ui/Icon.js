import { fixedColors } from '../../../core/theme/palette';
import { iconFont } from '../../theme/iconFont';
import { useTheme } from '../../theme/ThemeProvider';
import { BareText } from './bare';

// The font is loaded at launch, so an icon is one letter, with nothing to wait for or keep track of.
export function Icon({ name, size = 20, tone = 'ink' }) {
  const color = useTheme().colors[tone] ?? fixedColors[tone];
  return (
    <BareText
      aria-hidden
      allowFontScaling={false}
      className="web:select-none"
      style={{ fontFamily: iconFont.family, fontSize: size, color }}>
      {String.fromCodePoint(iconFont.letters[name])}
    </BareText>
  );
}
