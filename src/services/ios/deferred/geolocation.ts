export { default as Geolocation } from '@react-native-community/geolocation';
