import appJson from "../../../app.json";

export const APP_VERSION: string = appJson.expo.version;

/** While it is empty, the feedback draft opens without a recipient. */
export const FEEDBACK_RECIPIENT: string = appJson.expo.extra.feedbackRecipient;
