import { zodResolver } from "@hookform/resolvers/zod";
import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useAppNavigation, useDatabase, useDisplayUnits } from "../../../hooks";
import { attemptCleanup, deleteUnreferencedPhotos } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { formatQuantity } from "../../../units";
import {
  createSightInForm,
  createSightInPlan,
  type SightInForm,
  sightInFormSchema,
  type SightInValues,
  type Zero,
} from "../../../validation";
import type { SightInFormProps } from "./sightInProps";

/** The form of the screen. It follows the selected load's `zero`, and receives measured photos. */
export const useSightInForm = (zero: Zero): SightInFormProps["form"] => {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { params } = useRoute<ScreenProps<"SightIn">["route"]>();
  const form = useForm<SightInForm, unknown, SightInValues>({
    mode: "onChange",
    resolver: zodResolver(sightInFormSchema),
    defaultValues: { ...createSightInForm(zero, units), ...params?.recoveredValues },
  });
  const { getValues, setValue } = form;

  useEffect(() => {
    if (zero.id === getValues("zeroId")) return;

    // The paper stays where the user said that it is.
    const { distance, zeroDistance } = getValues("plan");
    const hasOwnDistance = formatQuantity(distance) !== formatQuantity(zeroDistance);
    const plan = { ...createSightInPlan(zero), ...(hasOwnDistance && { distance }) };
    setValue("zeroId", zero.id);
    for (const name of ["distance", "zeroDistance", "zeroHeight"] as const) {
      setValue(`plan.${name}`, plan[name], { shouldValidate: true });
    }
  }, [getValues, setValue, zero]);

  const measurement = params?.measurement;
  useEffect(() => {
    if (!measurement) return;
    setValue("group.measurement", measurement);
    navigation.setParams({ measurement: undefined });
  }, [measurement, navigation, setValue]);

  useEffect(
    () => () => attemptCleanup(() => deleteUnreferencedPhotos(database, getValues("photoNames"))),
    [database, getValues],
  );

  return form;
};
