import * as passkeyModule from 'react-native-passkeys';

export const loadPasskeyModule = () => passkeyModule;
