export { Circle, Svg, SvgXml } from 'react-native-svg';
