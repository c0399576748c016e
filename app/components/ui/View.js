export { KeyboardAvoidingView, ScrollView, View } from 'react-native';
