// jest-expo has no stand-ins for this package's Android modules.
const granted = async () => ({ granted: true });

export const AndroidImportance = { HIGH: 6 };
export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn();
export const scheduleNotificationAsync = jest.fn();
