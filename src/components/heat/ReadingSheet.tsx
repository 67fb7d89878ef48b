import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { FormSheet } from "@/components/forms/FormSheet";
import { MeasureField } from "@/components/forms/MeasureField";
import { Choice } from "@/components/ui/Choice";
import { useAction } from "@/hooks/use-action";
import { useUnits } from "@/hooks/use-settings";
import { addTypedReading } from "@/lib/weather/edit-readings";
import type { TypedOrigin } from "@/lib/weather/reading";
import { AIR_TEMPERATURE, HUMIDITY, readingForm, UV_INDEX } from "@/lib/weather/reading-form";
import { WHERE_NAMES } from "@/lib/weather/reading-wording";

const EMPTY = { text: "" };

export function ReadingSheet({
  where,
  onClose,
}: {
  where: TypedOrigin;
  onClose: () => void;
}): ReactNode {
  const save = useAction(addTypedReading, "Couldn't save that reading");
  const form = useForm({
    defaultValues: { origin: where, tempC: EMPTY, humidityPct: EMPTY, uvIndex: EMPTY },
    resolver: zodResolver(readingForm(useUnits())),
  });
  const { control } = form;
  const { field: origin } = useController({ control, name: "origin" });

  return (
    <FormSheet
      title="Enter a reading"
      form={form}
      focusOn="tempC"
      onSave={save.mutateAsync}
      onClose={onClose}
    >
      <Choice
        hideLabel
        label="Where"
        options={WHERE_NAMES}
        value={origin.value}
        onChange={origin.onChange}
      />
      <MeasureField
        control={control}
        name="tempC"
        label="Air temperature"
        measure={AIR_TEMPERATURE}
      />
      <MeasureField control={control} name="humidityPct" label="Humidity" measure={HUMIDITY} />
      <MeasureField
        control={control}
        name="uvIndex"
        label="UV index"
        measure={UV_INDEX}
        note="Optional."
      />
    </FormSheet>
  );
}
