import { z } from "zod/v3";
import {
  convertMeasureText,
  measureText,
  optionalMeasure,
  requiredMeasure,
  type MeasureText,
} from "../forms/measure-field";
import type { Units } from "../units";
import { BODY_WEIGHT, FLUID_LIMIT, profileSchema, type Profile } from "./profile";

type Choices = Pick<Profile, "ageBand" | "activity" | "heatSensitive">;

export type ProfileFields = Choices & {
  weightKg: MeasureText;
  hasFluidLimit: boolean;
  fluidLimitMl: MeasureText;
};

export type ProfileAnswers = Choices & Pick<Profile, "weightKg" | "fluidLimitMl">;

export function profileFields(profile: Profile): ProfileFields {
  const { ageBand, activity, heatSensitive, units } = profile;
  return {
    ageBand,
    activity,
    heatSensitive,
    weightKg: measureText(BODY_WEIGHT, profile.weightKg, units),
    hasFluidLimit: profile.fluidLimitMl !== null,
    fluidLimitMl: measureText(FLUID_LIMIT, profile.fluidLimitMl, units),
  };
}

export function convertProfileFields(fields: ProfileFields, from: Units, to: Units): ProfileFields {
  return {
    ...fields,
    weightKg: convertMeasureText(BODY_WEIGHT, fields.weightKg, from, to),
    fluidLimitMl: convertMeasureText(FLUID_LIMIT, fields.fluidLimitMl, from, to),
  };
}

export function profileForm(units: Units): z.ZodType<ProfileAnswers, z.ZodTypeDef, ProfileFields> {
  const common = profileSchema
    .pick({ ageBand: true, activity: true, heatSensitive: true })
    .extend({ weightKg: optionalMeasure(BODY_WEIGHT, units) });
  const limited = {
    hasFluidLimit: z.literal(true),
    fluidLimitMl: requiredMeasure(FLUID_LIMIT, units),
  };
  const unlimited = {
    hasFluidLimit: z.literal(false),
    fluidLimitMl: z.custom<MeasureText>().transform(() => null),
  };
  return z
    .discriminatedUnion("hasFluidLimit", [common.extend(limited), common.extend(unlimited)])
    .transform(({ hasFluidLimit, ...answers }) => answers);
}
