import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import type { LocationFailure, LocationResult } from "../services/device";
import { attachCoordinates, type LocatedCollectionName } from "../services/storage";
import { formatDecimal } from "../units";
import type { Coordinates } from "../validation";
import { useDatabase } from "./useDatabase";
import { useOverlays } from "./useOverlays";
import { useServices } from "./useServices";
import { useWriteOperation } from "./useWriteOperation";

const MAXIMUM_PRECISE_ACCURACY_M = 500;

/** One unit in the last place is about 1 m for a precise fix, and 1 km for an approximate one. */
const FRACTION_DIGITS = { located: 5, approximate: 2 };

type RequestOutcome =
  | { status: "located" | "approximate"; coordinates: Coordinates }
  | { status: LocationFailure; coordinates?: undefined };

type PendingRequest = { outcome: Promise<RequestOutcome>; abortController: AbortController };

export type LocationStatus = "idle" | "pending" | RequestOutcome["status"];

export type LocationRequest = {
  status: LocationStatus;
  /** Resolves to `undefined` if the request fails, is cancelled or is replaced by a newer one. */
  requestCoordinates: () => Promise<Coordinates | undefined>;
  cancelRequest: () => void;
  /**
   * Redirects a pending request to a record that was just saved, so that saving does not wait.
   * A toast reports a request that left the record without its fix, before or after the save.
   */
  attachPendingFix: (collection: LocatedCollectionName, id: string) => Promise<void>;
};

export const isLocationFailure = (status: LocationStatus): status is LocationFailure =>
  !["idle", "pending", "located", "approximate"].includes(status);

const convertResult = (result: LocationResult): RequestOutcome => {
  if (result.status !== "located") return result;

  const status = (result.accuracyM ?? 0) > MAXIMUM_PRECISE_ACCURACY_M ? "approximate" : "located";
  const coordinates = {
    latitude: formatDecimal(result.latitudeDeg, FRACTION_DIGITS[status]),
    longitude: formatDecimal(result.longitudeDeg, FRACTION_DIGITS[status]),
  };
  return { status, coordinates };
};

/** Unmounting cancels a pending request, unless `attachPendingFix` has redirected it. */
export const useLocationRequest = (): LocationRequest => {
  const { t } = useTranslation();
  const { location } = useServices();
  const database = useDatabase();
  const runWrite = useWriteOperation();
  const { showErrorToast } = useOverlays();
  const [status, setStatus] = useState<LocationStatus>("idle");
  const pendingRequest = useRef<PendingRequest>(undefined);

  const replaceRequest = (request: PendingRequest | undefined): void => {
    pendingRequest.current?.abortController.abort();
    pendingRequest.current = request;
    setStatus(request ? "pending" : "idle");
  };
  const cancelRequest = useLatestCallback(() => replaceRequest(undefined));
  useEffect(() => cancelRequest, [cancelRequest]);

  const reportFailure = (failure: LocationFailure): void =>
    showErrorToast(
      t("log.location.savedWithout", { reason: t(`log.location.failures.${failure}`) }),
    );

  return {
    status,
    requestCoordinates: async () => {
      const abortController = new AbortController();
      const request = {
        outcome: location.getCurrentFix(abortController.signal).then(convertResult),
        abortController,
      };
      replaceRequest(request);

      const outcome = await request.outcome;
      if (pendingRequest.current !== request) return undefined;
      pendingRequest.current = undefined;
      setStatus(outcome.status);
      return outcome.coordinates;
    },
    cancelRequest,
    attachPendingFix: async (collection, id) => {
      const request = pendingRequest.current;
      const savedRecord = database.getRecords(collection).get(id);
      if (isLocationFailure(status) && !savedRecord?.coordinates) reportFailure(status);
      if (!request || !savedRecord) return;
      pendingRequest.current = undefined;

      const outcome = await request.outcome;
      if (outcome.coordinates) {
        runWrite(() => attachCoordinates(database, collection, savedRecord, outcome.coordinates));
      } else {
        reportFailure(outcome.status);
      }
    },
  };
};
