export const DeviceDateTimePicker = {};
