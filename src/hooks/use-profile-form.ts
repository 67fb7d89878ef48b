import { zodResolver } from "@hookform/resolvers/zod";
import { useLayoutEffect, useRef } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import {
  convertProfileFields,
  profileFields,
  profileForm,
  type ProfileAnswers,
  type ProfileFields,
} from "@/lib/profile/profile-form";
import { useSettings } from "./use-settings";

export type ProfileForm = UseFormReturn<ProfileFields, unknown, ProfileAnswers>;

export function useProfileForm(): ProfileForm {
  const profile = useSettings("profile");
  const { units } = profile;
  const form = useForm({
    defaultValues: profileFields(profile),
    resolver: zodResolver(profileForm(units)),
  });

  // 70 typed as kilograms must become 154.3 pounds, never 70 pounds.
  const typedIn = useRef(units);
  useLayoutEffect(() => {
    if (typedIn.current !== units)
      form.reset(convertProfileFields(form.getValues(), typedIn.current, units));
    typedIn.current = units;
  }, [form, units]);

  return form;
}
