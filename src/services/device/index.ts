// Types only: importing this module loads no native module.
export type * from "./interfaces";
