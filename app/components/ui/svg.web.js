// A browser reads SVG itself, so it need not load a parser and a component for each shape.
export const Svg = 'svg';
export const Circle = 'circle';

/** `xml` must be one of the app's own drawings, never text from a user. */
export function SvgXml({ xml, width, height }) {
  const drawing = { __html: xml };
  return <span className="grid" style={{ width, height }} dangerouslySetInnerHTML={drawing} />;
}
