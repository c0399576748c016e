// Feather's two files, without the components that its package would load around them.
import file from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import letters from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';

export const iconFont = { family: 'feather', file, letters };
