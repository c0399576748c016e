// The unstyled text and button under `Text`, `Icon` and `Tap`.
export { Pressable as BareButton, Text as BareText } from 'react-native';
