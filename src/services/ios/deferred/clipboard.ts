export { default as SystemClipboard } from '@react-native-clipboard/clipboard';
