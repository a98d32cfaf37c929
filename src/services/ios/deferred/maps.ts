export { default as AppleMapView } from 'react-native-maps';
