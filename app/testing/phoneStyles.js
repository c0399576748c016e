// Stands in for global.css, so that class names go through nativewind's real phone runtime.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(require(process.env.TEST_STYLES));
