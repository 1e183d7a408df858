import { pressButton } from "../actions";
import { addProfile } from "../factories/profile";
import { renderApp } from "../renderApp";
import { openRifleDetail } from "./solver";

/** Opens the load of `addProfile(database, profile)`. `addRecords` stores further records. */
export const renderLoadDetail = async ({ addRecords, failures, ...profile } = {}) => {
  const view = await renderApp({
    failures,
    addRecords: (database) => {
      addProfile(database, profile);
      addRecords?.(database);
    },
  });
  await openRifleDetail();
  await pressButton(/^175 gr match,/);
  return view;
};
