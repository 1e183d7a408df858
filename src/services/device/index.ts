// Types only: importing this module loads no native module.
export type * from "./incomingFiles";
export type * from "./interfaces";
export type * from "./biometrics";
export type * from "./sensor";
export type * from "./location";
export type * from "./dateTimePicker";
