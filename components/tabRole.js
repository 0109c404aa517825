import { Platform } from 'react-native';

/** iOS has no trait for the role "tab", so VoiceOver would read plain text. */
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
