export { default as DateTimePicker } from '@react-native-community/datetimepicker';
