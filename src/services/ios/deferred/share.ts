export { default as Share } from 'react-native-share';
