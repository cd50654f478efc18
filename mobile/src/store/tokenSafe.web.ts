// A browser has no keychain.
export { default as tokenSafe } from '@react-native-async-storage/async-storage';
