export const FakeDateTimePicker = {};
