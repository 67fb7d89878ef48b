import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/components/forms/FormSheet";
import { MeasureField } from "@/components/forms/MeasureField";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-settings";
import { measureText } from "@/lib/forms/measure-field";
import { DRINK_AMOUNT } from "@/lib/hydration/drink";
import { cupForm } from "@/lib/hydration/drink-form";
import { saveProfile } from "@/lib/profile/save-profile";

export function CupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { cupMl, units } = useSettings("profile");
  const save = useAction(saveProfile);
  const form = useForm({
    defaultValues: { cupMl: measureText(DRINK_AMOUNT, cupMl, units) },
    resolver: zodResolver(cupForm(units)),
  });
  return (
    <FormSheet
      title="Your cup"
      form={form}
      focusOn="cupMl"
      onSave={save.mutateAsync}
      onClose={onClose}
    >
      <MeasureField
        control={form.control}
        name="cupMl"
        label="Cup size"
        measure={DRINK_AMOUNT}
        note="It gets its own button. Leave it empty for none."
      />
    </FormSheet>
  );
}
